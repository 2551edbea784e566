import type { templates as english } from '../en/templates';

export const templates: typeof english = {
  landscaping: {
    hint: 'Cortar, podar, plantar',
    title: 'Limpieza de jardín',
    description:
      'Cortar el pasto, podar, quitar la maleza y embolsar los restos. Usa guantes y zapatos cerrados.',
  },
  moving: {
    hint: 'Empacar y cargar',
    title: 'Ayuda con una mudanza',
    description:
      'Llevar cajas y muebles, cargar el camión y descargarlo. Habrá escaleras y cosas pesadas.',
  },
  cleaning: {
    hint: 'Casa u obra',
    title: 'Limpieza profunda',
    description: 'Limpiar pisos, cocina, baños y ventanas, y sacar la basura.',
  },
  construction: {
    hint: 'Demoler y construir',
    title: 'Ayudante de construcción',
    description:
      'Cargar materiales, apoyar a la cuadrilla y mantener limpia la obra. Usa botas y guantes.',
  },
  painting: {
    hint: 'Interior o exterior',
    title: 'Ayuda para pintar',
    description:
      'Cubrir y encintar, preparar las paredes, pintar y limpiar. Usa ropa que se pueda manchar.',
  },
  hauling: {
    hint: 'Basura y escombros',
    title: 'Retiro de escombros',
    description: 'Sacar basura y escombros, cargarlos y barrer al terminar. Usa guantes.',
  },
  loading: {
    hint: 'Camiones y tarimas',
    title: 'Cargar o descargar un camión',
    description: 'Subir o bajar cajas y tarimas de un camión y apilarlas. Habrá cosas pesadas.',
  },
  general_labor: {
    hint: 'Cualquier otra cosa',
    title: 'Una mano extra',
    description: 'Ayudar a levantar, cargar, montar y limpiar. No se necesita experiencia.',
  },
};
