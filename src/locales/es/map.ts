import type { map as english } from '../en/map';

export const map: typeof english = {
  jobCount_one: '{{count}} trabajo',
  jobCount_other: '{{count}} trabajos',
  clusterLabel: '{{count}} trabajos, acercar',
  recentre: 'Centrar el mapa',
  searchArea: 'Buscar en esta zona',
  loading: 'Buscando trabajos…',
  empty: 'No encontramos trabajos a menos de {{radiusKm}}\u00a0km.',
  viewJob: 'Ver trabajo',
  noLongerOpen: 'Ya no hay trabajos abiertos aquí.',
  reload: 'Cargar el mapa',
  failure: {
    title: 'El mapa no cargó',
    message: 'Los mismos trabajos están en la lista.',
    openList: 'Ver la lista',
  },
  picker: {
    label: 'Punto exacto (opcional)',
    privacy:
      'Los trabajadores solo ven la zona, con un margen de 1\u00a0km. Reciben la dirección y el punto cuando los contratas.',
    setPin: 'Marcar punto',
    movePin: 'Mover punto',
    removePin: 'Quitar punto',
    useDevice: 'Estoy ahí',
    title: 'Punto exacto',
    instructions: 'Mueve el mapa hasta que el punto quede en la entrada.',
    confirm: 'Usar este punto',
    failureMessage: 'Puedes publicar sin el punto. Quienes contrates recibirán la dirección.',
    closeFailure: 'Volver al formulario',
  },
  approximateArea: 'Zona aproximada',
  exactLocation: 'Ubicación exacta',
};
