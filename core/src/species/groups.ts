import * as v from 'valibot';
import type { Localized } from '../language.ts';

interface Group extends Localized {
  /** The taxa, of any rank, that belong here unless a lower taxon belongs elsewhere. */
  taxa: string;
  isCategory?: false;
  allowsAutoId?: true;
}

// Orders and families are named beside their class, and phyla beside their kingdom, because some lists leave those out.
const table = {
  birds: {
    da: 'Fugle',
    en: 'Birds',
    taxa: `Aves Accipitriformes Anseriformes Apodiformes Bucerotiformes Caprimulgiformes Charadriiformes
      Ciconiiformes Columbiformes Coraciiformes Cuculiformes Falconiformes Galliformes Gaviiformes Gruiformes
      Otidiformes Passeriformes Pelecaniformes Phoenicopteriformes Piciformes Podicipediformes Procellariiformes
      Psittaciformes Pteroclidiformes Strigiformes Suliformes Cathartiformes Phaethontiformes Pterocliformes
      Struthioniformes`,
  },
  mammals: {
    da: 'Pattedyr',
    en: 'Mammals',
    taxa: `Mammalia Artiodactyla Carnivora Cetacea Chiroptera Erinaceomorpha Eulipotyphla Lagomorpha Perissodactyla
      Rodentia Soricomorpha Cetartiodactyla Insectivora`,
  },
  amphibians: { da: 'Padder', en: 'Amphibians', taxa: 'Amphibia Anura Caudata Urodela' },
  reptiles: {
    da: 'Krybdyr',
    en: 'Reptiles',
    taxa: `Reptilia Squamata Testudines Anguidae Cheloniidae Chelydridae Colubridae Dermochelyidae Emydidae
      Lacertidae Natricidae Testudinidae Viperidae`,
  },
  fish: {
    da: 'Fisk',
    en: 'Fish',
    taxa: `Actinopterygii Actinopteri Teleostei Chondrichthyes Elasmobranchii Holocephali Petromyzonti
      Cephalaspidomorphi Myxini Anguilliformes Clupeiformes Cypriniformes Esociformes Gadiformes
      Gasterosteiformes Perciformes Petromyzontiformes Pleuronectiformes Rajiformes Salmoniformes
      Scorpaeniformes Squaliformes Syngnathiformes Pisces Osteichthyes Chondrostei Hyperoartia Petromyzontida
      Acipenseriformes Argentiniformes Atheriniformes Aulopiformes Beloniformes Beryciformes Blenniiformes
      Callionymiformes Carangiformes Carcharhiniformes Centrarchiformes Characiformes Chimaeriformes
      Cyprinodontiformes Gobiesociformes Gobiiformes Hexanchiformes Labriformes Lamniformes Lampriformes
      Lophiiformes Mugiliformes Myctophiformes Myliobatiformes Myxiniformes Ophidiiformes Osmeriformes
      Scombriformes Siluriformes Spariformes Squatiniformes Stomiiformes Tetraodontiformes Torpediniformes
      Zeiformes`,
  },
  butterflies: {
    da: 'Dagsommerfugle (voksne)',
    en: 'Butterflies (adult, diurnal)',
    allowsAutoId: true,
    taxa: 'Papilionoidea Hesperiidae Lycaenidae Nymphalidae Papilionidae Pieridae Riodinidae',
  },
  moths: { da: 'Natsommerfugle', en: 'Moths', taxa: 'Lepidoptera' },
  dragonflies: { da: 'Guldsmede', en: 'Dragonflies', taxa: 'Odonata' },
  beetles: { da: 'Biller', en: 'Beetles', taxa: 'Coleoptera' },
  bees: { da: 'Bier, hvepse og myrer', en: 'Bees, wasps and ants', taxa: 'Hymenoptera' },
  flies: { da: 'Fluer og myg', en: 'Flies', taxa: 'Diptera' },
  insects: {
    da: 'Andre insekter',
    en: 'Other insects',
    taxa: `Insecta Hexapoda Blattodea Dermaptera Ephemeroptera Hemiptera Mecoptera Megaloptera Neuroptera Orthoptera
      Plecoptera Psocodea Raphidioptera Siphonaptera Thysanoptera Trichoptera Collembola Entognatha
      Archaeognatha Dictyoptera Diplura Entomobryomorpha Heteroptera Homoptera Mantodea Neelipleona Phasmida
      Phthiraptera Poduromorpha Protura Psocoptera Strepsiptera Symphypleona Zygentoma`,
  },
  spiders: {
    da: 'Spindlere',
    en: 'Spiders and mites',
    taxa: `Arachnida Araneae Ixodida Mesostigmata Opiliones Pseudoscorpiones Sarcoptiformes Trombidiformes Acari
      Acarina Astigmata Oribatida Prostigmata Scorpiones`,
  },
  molluscs: {
    da: 'Snegle og muslinger',
    en: 'Snails and mussels',
    taxa: 'Mollusca Bivalvia Cephalopoda Gastropoda Polyplacophora',
  },
  animals: {
    da: 'Andre dyr',
    en: 'Other animals',
    taxa: `Animalia Metazoa Annelida Arthropoda Bryozoa Chordata Cnidaria Crustacea Echinodermata Nematoda
      Platyhelminthes Porifera Rotifera Anthozoa Ascidiacea Asteroidea Branchiopoda Chilopoda Clitellata Copepoda
      Demospongiae Diplopoda Echinoidea Gymnolaemata Hexanauplia Holothuroidea Hydrozoa Malacostraca Maxillopoda
      Ophiuroidea Ostracoda Polychaeta Scyphozoa Tentaculata Thecostraca`,
  },
  plants: {
    da: 'Planter',
    en: 'Plants',
    taxa: `Plantae Tracheophyta Magnoliophyta Lycopodiophyta Pinophyta Pteridophyta Liliopsida Lycopodiopsida
      Magnoliopsida Pinopsida Polypodiopsida`,
  },
  mosses: {
    da: 'Mosser',
    en: 'Mosses',
    taxa: `Bryophyta Marchantiophyta Anthocerotophyta Anthocerophyta Hepatophyta Bryopsida Jungermanniopsida
      Marchantiopsida Sphagnopsida`,
  },
  algae: {
    da: 'Tang og alger',
    en: 'Seaweeds and algae',
    taxa: `Charophyta Chlorophyta Ochrophyta Phaeophyceae Rhodophyta Algae Bacillariophyta Bangiophyta Cryptophyta
      Cyanobacteria Cyanophyta Dinophyta Euglenophyta Haptophyta Heterokontophyta Phaeophyta Xanthophyta
      Bacillariophyceae Charophyceae Dinophyceae Euglenozoa Myzozoa Florideophyceae Ulvophyceae`,
  },
  fungi: {
    da: 'Svampe',
    en: 'Fungi',
    taxa: 'Fungi Mycetozoa Myxomycota Ascomycota Basidiomycota Oomycota Agaricomycetes Myxogastrea Myxomycetes',
  },
  lichens: {
    da: 'Laver',
    en: 'Lichens',
    taxa: `Lecanoromycetes Arthoniales Caliciales Candelariales Lecanorales Peltigerales Pertusariales Teloschistales
      Umbilicariales Verrucariales Lichenes Arthoniomycetes Lichinomycetes Acarosporales Arctomiales
      Baeomycetales Coniocybales Hymeneliales Lecideales Lichinales Pyrenulales Rhizocarpales Schaereriales
      Strigulales Thelocarpales Trypetheliales Vezdaeales Coenogoniaceae Graphidaceae Gyalectaceae Phlyctidaceae
      Porinaceae`,
  },
  other: { da: 'Andre organismer', en: 'Other organisms', isCategory: false, taxa: '' },
  unknown: { da: 'Ved ikke', en: "Don't know", taxa: '' },
} satisfies Record<string, Group>;

export type GroupId = keyof typeof table;
const groups: Record<GroupId, Group> = table;
const GROUP_IDS = Object.keys(table) as GroupId[];

/** The groups that hold species. */
export const SPECIES_GROUP_IDS = GROUP_IDS.filter((id) => id !== 'unknown');
/** The groups that can be chosen in place of a species. */
export const CATEGORY_IDS = GROUP_IDS.filter((id) => groups[id].isCategory ?? true);

export const GroupId = v.picklist(GROUP_IDS);
export const CategoryId = v.picklist(CATEGORY_IDS, 'category_required');

export const groupName = (id: GroupId): Localized => groups[id];
export const allowsAutoId = (id: GroupId) => groups[id].allowsAutoId ?? false;

export const SpeciesGroup = v.object({
  id: GroupId,
  name: v.string(),
  danishName: v.string(),
  isCategory: v.boolean(),
  allowsAutoId: v.boolean(),
});

export const speciesGroups: v.InferOutput<typeof SpeciesGroup>[] = GROUP_IDS.map((id) => ({
  id,
  name: groups[id].en,
  danishName: groups[id].da,
  isCategory: CATEGORY_IDS.includes(id),
  allowsAutoId: allowsAutoId(id),
}));

const groupByTaxon = new Map(
  GROUP_IDS.flatMap((id) => (groups[id].taxa.match(/\S+/g) ?? []).map((taxon) => [taxon.toLowerCase(), id] as const)),
);

/** The group of the lowest taxon that the table names. A genus may share its name with a higher taxon. */
export function groupOf(classification: { name: string; rank: string }[]): GroupId {
  const found = classification.flatMap(({ name, rank }) =>
    rank === 'genus' ? [] : (groupByTaxon.get(name.toLowerCase()) ?? []),
  );
  return found.at(-1) ?? 'other';
}
