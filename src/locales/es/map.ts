import type { map as english } from '../en/map';

export const map: typeof english = {
  jobCount_one: '{{count}} trabajo',
  jobCount_other: '{{count}} trabajos',
  jobsHere: '{{count}} trabajos aquí',
  clusterLabel: '{{count}} trabajos, acercar',
  recentre: 'Centrar el mapa',
  searchArea: 'Buscar en esta zona',
  loading: 'Buscando trabajos…',
  empty: 'No hay trabajos así a menos de {{radiusKm}} km.',
  viewJob: 'Ver trabajo',
  showMore: 'Ver más',
  noLongerOpen: 'Estos trabajos ya no están abiertos.',
  reload: 'Cargar el mapa',
  failure: {
    title: 'El mapa no cargó.',
    message: 'Los mismos trabajos están en la lista.',
    openList: 'Ver la lista',
  },
  picker: {
    label: 'Punto exacto (opcional)',
    privacy:
      'Los trabajadores solo ven la zona, con un margen de 1 km. Reciben la dirección y el punto cuando los contratas.',
    setPin: 'Marcar punto',
    movePin: 'Mover punto',
    removePin: 'Quitar punto',
    useDevice: 'Estoy ahí',
    title: 'Punto exacto',
    instructions: 'Mueve el mapa hasta que el punto quede en la entrada.',
    confirm: 'Usar este punto',
    failureMessage: 'Puedes publicar sin el punto. Quienes contrates recibirán la dirección.',
  },
  exactLocation: 'Ubicación exacta',
};
