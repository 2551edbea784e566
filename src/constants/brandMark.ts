/** The geometry of the Sunup mark, for the app's screens and for the icon generator. */
export const BRAND_MARK = {
  width: 112,
  height: 76,
  sunPath: 'M28 58a28 28 0 0 1 56 0z',
  raysPath: 'M56 5v14M20 21l10 10M92 21l-10 10M5 52h13M94 52h13',
  raysStrokeWidth: 7,
  horizonPath: 'M12 70h88',
  horizonStrokeWidth: 8,
};
