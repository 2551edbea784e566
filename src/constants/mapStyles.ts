import type { MapStyleElement } from 'react-native-maps';

const MAP_COLORS = {
  light: {
    land: '#EDF0EC',
    park: '#CFE8CB',
    water: '#B2D8F2',
    road: '#FFFFFF',
    highway: '#FBDD9D',
    label: '#55636F',
  },
  dark: {
    land: '#141E27',
    park: '#15302A',
    water: '#0B2C44',
    road: '#263442',
    highway: '#4A4228',
    label: '#A3B2BF',
  },
};

/** Businesses and transit are hidden, so that job pins are the only markers on the map. */
function buildMapStyle(colors: typeof MAP_COLORS.light): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: colors.highway }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}

export const MAP_STYLES = {
  light: buildMapStyle(MAP_COLORS.light),
  dark: buildMapStyle(MAP_COLORS.dark),
};
