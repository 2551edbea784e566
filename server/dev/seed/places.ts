/** Gazetteer ids of Chicago neighbourhoods and near suburbs. */
export const PLACE_IDS = {
  avondale: '4883904',
  belmontCragin: '4884442',
  berwyn: '4884597',
  bridgeport: '4885565',
  brightonPark: '4885597',
  cicero: '4888015',
  douglas: '4890075',
  eastGarfieldPark: '4890507',
  gagePark: '4893365',
  hydePark: '4896728',
  irvingPark: '4897543',
  lincolnPark: '4899911',
  loganSquare: '4900358',
  loop: '8436065',
  lowerWestSide: '4900611',
  mcKinleyPark: '4901710',
  nearNorthSide: '4903360',
  northCenter: '4903858',
  oakPark: '4904381',
  portagePark: '4906500',
  southLawndale: '4911951',
  westTown: '4916118',
};

export type PlaceKey = keyof typeof PLACE_IDS;
