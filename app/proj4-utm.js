// proj4 with the one projection that the app uses. The others would be 4% of the website's first download.
import proj4 from 'proj4/lib/core';
import projections from 'proj4/lib/projections';
import utm from 'proj4/lib/projections/utm';

projections.add(utm);

export default proj4;
