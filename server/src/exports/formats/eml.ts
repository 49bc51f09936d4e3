import { RECORD_LICENSE } from '@feltbog/core/accounts/user';
import { DENMARK } from '@feltbog/core/observations/position';
import { licenseAddress } from '../licenses.ts';
import type { Publisher } from '../publisher.ts';
import type { FileFacts } from './writer.ts';
import { escapeXml, XML_DECLARATION } from './xml.ts';

const element = (name: string, text?: string) => (text ? `<${name}>${escapeXml(text)}</${name}>` : '');

function party({ contactName, organization, email, url }: Publisher): string {
  const names = contactName?.trim().split(/\s+/) ?? [];
  const person = element('givenName', names.slice(0, -1).join(' ')) + element('surName', names.at(-1));
  return [
    person && `<individualName>${person}</individualName>`,
    element('organizationName', organization),
    element('electronicMailAddress', email),
    element('onlineUrl', url),
  ].join('');
}

const OUR_LICENSE = `This work is licensed under a <ulink url="${licenseAddress(RECORD_LICENSE)}"><citetitle>Creative Commons Attribution (CC-BY) 4.0 License</citetitle></ulink>.`;
const MIXED_LICENSES = 'Each record has a source and a licence of its own: see datasetName and license.';

/** The archive's metadata, in the GBIF profile of the Ecological Metadata Language. */
export const emlOf = ({ date, datasetId, publisher, ownFindsOnly }: FileFacts) => `${XML_DECLARATION}<eml:eml
  xmlns:eml="eml://ecoinformatics.org/eml-2.1.1"
  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
  xsi:schemaLocation="eml://ecoinformatics.org/eml-2.1.1 http://rs.gbif.org/schema/eml-gbif-profile/1.1/eml.xsd"
  packageId="${datasetId}/${date}" system="http://gbif.org" scope="system" xml:lang="en">
  <dataset>
    ${element('title', publisher.title)}
    <creator>${party(publisher)}</creator>
    <metadataProvider>${party(publisher)}</metadataProvider>
    <pubDate>${date}</pubDate>
    <language>en</language>
    <abstract>${element('para', publisher.description)}</abstract>
    <keywordSet>
      <keyword>Occurrence</keyword>
      <keywordThesaurus>GBIF Dataset Type Vocabulary: http://rs.gbif.org/vocabulary/gbif/dataset_type.xml</keywordThesaurus>
    </keywordSet>
    <intellectualRights><para>${ownFindsOnly ? OUR_LICENSE : MIXED_LICENSES}</para></intellectualRights>
    <coverage>
      <geographicCoverage>
        <geographicDescription>Denmark</geographicDescription>
        <boundingCoordinates>
          <westBoundingCoordinate>${DENMARK.west}</westBoundingCoordinate>
          <eastBoundingCoordinate>${DENMARK.east}</eastBoundingCoordinate>
          <northBoundingCoordinate>${DENMARK.north}</northBoundingCoordinate>
          <southBoundingCoordinate>${DENMARK.south}</southBoundingCoordinate>
        </boundingCoordinates>
      </geographicCoverage>
    </coverage>
    <contact>${party(publisher)}</contact>
  </dataset>
</eml:eml>
`;
