import type { PageText } from './en.ts';

export const es: PageText = {
  languageName: 'Español',
  navigation: {
    terms: 'Términos',
    privacy: 'Privacidad',
    support: 'Ayuda',
    'delete-account': 'Eliminar cuenta',
  },
  contact: {
    heading: 'Escríbenos',
    body: '¿Tienes preguntas sobre Sunup, tu cuenta o tus datos? Envíanos un correo.',
  },
  appLink: {
    jobs: {
      title: 'Mira este trabajo',
      summary: 'Los detalles más recientes están en la app de Sunup.',
    },
    conversations: { title: 'Abre este chat', summary: 'Lee y responde en la app de Sunup.' },
    open: 'Abrir Sunup',
    hint: '¿No se abre? Toca este enlace desde el teléfono donde usas Sunup.',
  },
  terms: {
    title: 'Términos de uso',
    summary:
      'Sunup ayuda a trabajadores y empleadores a encontrarse. Al usarlo, aceptas estos términos.',
    sections: [
      {
        heading: 'Quién puede usar Sunup',
        items: [
          'Debes tener 18 años o más.',
          'Usa tu propio nombre y no compartas tus códigos para entrar. Eres responsable de lo que se haga con tu cuenta.',
        ],
      },
      {
        heading: 'Qué hace Sunup y qué no',
        items: [
          'Sunup es una bolsa de trabajo. No es una agencia ni un empleador. Cada trabajo es un acuerdo entre el empleador y el trabajador.',
          'Sunup no maneja dinero. El empleador le paga directamente al trabajador.',
          'Sunup no revisa antecedentes ni verifica la identidad, las licencias o el seguro de nadie.',
          'Sunup se ofrece tal como está. No podemos prometer que encontrarás trabajo o ayuda, ni que los demás cumplirán su palabra.',
        ],
      },
      {
        heading: 'Lo que te toca a ti',
        items: [
          'Si contratas: describe el trabajo con la verdad, paga lo acordado y cumple las leyes de salario, seguridad e impuestos del lugar.',
          'Si trabajas: preséntate cuando te contraten, o retírate en cuanto sepas que no podrás ir.',
          'Califica con honestidad. Una calificación no se puede cambiar.',
        ],
      },
      {
        heading: 'Lo que no toleramos',
        items: [
          'Cobrar por dar un trabajo, o cualquier otra estafa.',
          'Acoso, amenazas, insultos, discriminación, o contenido o servicios sexuales.',
          'Trabajo ilegal o peligroso, o no pagar un trabajo hecho.',
          'Compartir la dirección o el teléfono de alguien, o usarlos para algo distinto del trabajo.',
        ],
      },
      {
        heading: 'Tu contenido y tu cuenta',
        items: [
          'Lo que escribes y subes sigue siendo tuyo. Nos permites guardarlo y mostrarlo a otros como describe la política de privacidad.',
          'Puedes reportar un trabajo, perfil, mensaje o reseña, y bloquear a quien sea. Podemos quitar contenido y suspender cuentas que no cumplan estos términos.',
          'Puedes eliminar tu cuenta cuando quieras.',
        ],
      },
    ],
  },
  privacy: {
    title: 'Política de privacidad',
    summary:
      'Qué guarda Sunup, quién puede verlo y cómo borrarlo. No mostramos anuncios ni vendemos tus datos.',
    sections: [
      {
        heading: 'Qué guardamos',
        items: [
          'Tu correo, nombre, zona, roles y ajustes. Si los agregas: tu teléfono, foto, descripción, habilidades, experiencia e idiomas. Quitamos los datos de ubicación de las fotos.',
          'Si entras con Google o Apple, el identificador y el nombre que nos dan. De Apple, también una clave cifrada que solo usamos para desconectar Sunup cuando eliminas tu cuenta.',
          'Tus trabajos, con sus direcciones e indicaciones para llegar, y tus solicitudes, invitaciones, mensajes, calificaciones, notificaciones, bloqueos y reportes.',
          'De cada dispositivo con tu sesión abierta, cuándo se usó por última vez y su identificador de notificaciones.',
          'Un hash con clave de tu dirección IP, hasta dos horas después de que pides un código, para limitar abusos.',
        ],
      },
      {
        heading: 'Tu ubicación',
        items: [
          'Con tu permiso, la app lee tu ubicación mientras está abierta, la redondea a cerca de 1 km y la envía para buscar en tu zona. No la guardamos.',
          'Si marcas el punto exacto de un trabajo que publicas, lo guardamos con ese trabajo.',
        ],
      },
      {
        heading: 'Qué ven los demás',
        items: [
          'Tu perfil: nombre, foto, descripción, habilidades, experiencia, idiomas, ciudad o código postal, cuándo te uniste, trabajos hechos y calificaciones. Nunca tu correo.',
          'Los trabajadores aparecen en el directorio, a menos que lo desactiven en los ajustes.',
          'La ubicación de un trabajo se redondea a cerca de 1 km. Solo los contratados ven la dirección, el punto exacto y las indicaciones. Al terminar, conservan la dirección durante los 14 días en que pueden calificar.',
          'Tu teléfono solo se comparte entre un empleador y un trabajador contratado, hasta que el trabajo termina o uno bloquea al otro.',
          'Los mensajes solo se muestran a las dos personas del chat. No tienen cifrado de extremo a extremo, y nuestro equipo de ayuda recibe una copia de lo que se reporta.',
        ],
      },
      {
        heading: 'Servicios que usamos',
        items: [
          'Google Maps dibuja el mapa, así que Google recibe la zona que miras y datos de tu dispositivo.',
          'Firebase Crashlytics, de Google, recibe informes de fallas con datos de tu dispositivo y un identificador de instalación. No agregamos tu nombre, correo ni mensajes.',
          'Nuestro proveedor de correo entrega los códigos, los avisos por correo y los reportes.',
        ],
      },
      {
        heading: 'Cuánto tiempo lo guardamos',
        items: [
          'Los códigos vencen a los 10 minutos, y la sesión de un dispositivo se cierra tras 90 días sin uso. Las notificaciones se borran a los 90 días.',
          'Un reporte, con su copia del contenido, se guarda un año después de resolverse. Llevamos un registro de cada medida que tomamos.',
          'Lo demás queda hasta que eliminas tu cuenta, en la app o en este sitio. Eso borra tu perfil, tus datos de contacto, las notas de tus solicitudes, y las direcciones, puntos exactos e indicaciones de tus trabajos.',
          'Tus calificaciones, mensajes enviados y trabajos pasados quedan, sin tu nombre. Si tu cuenta estaba suspendida, guardamos un hash con clave de tu correo para que no pueda abrir otra cuenta.',
        ],
      },
    ],
  },
  support: {
    title: 'Ayuda',
    summary:
      'Respuestas a problemas comunes y cómo contactarnos. En una emergencia, llama al 911 o a tu número local de emergencias.',
    sections: [
      {
        heading: 'No puedo entrar',
        items: [
          'Busca el código en tu correo no deseado. Solo sirve el más reciente, por 10 minutos.',
          'Puedes pedir 5 códigos por hora.',
          'Si suspendimos tu cuenta y crees que es un error, escríbenos.',
        ],
      },
      {
        heading: 'No me pagaron',
        items: [
          'Sunup no maneja dinero, así que no podemos pagarte ni cobrar por ti. Reporta el trabajo en la app y, al calificar, responde que no te pagaron lo acordado.',
          'Tu historial de trabajo muestra la fecha, las horas y el pago acordados. Puedes compartirlo con un centro de trabajadores o con el departamento de trabajo.',
        ],
      },
      {
        heading: 'Tu seguridad',
        items: [
          'Nunca pagues por conseguir un trabajo, ni compartas un código para entrar o la contraseña de tu banco.',
          'Sunup no revisa antecedentes. Lee las reseñas, acuerda los detalles en el chat y dile a alguien dónde vas a estar.',
          'Para reportar o bloquear a alguien, abre el menú de su trabajo, perfil o chat. No le decimos quién lo reportó.',
        ],
      },
    ],
  },
  deletion: {
    title: 'Elimina tu cuenta',
    summary: 'Elimina aquí tu cuenta de Sunup, sin la app. Es inmediato y no se puede deshacer.',
    sections: [
      {
        heading: 'Qué se borra',
        items: [
          'Tu nombre, correo, teléfono, foto, descripción, zona y las notas de tus solicitudes.',
          'Las direcciones, puntos exactos e indicaciones de tus trabajos.',
          'Se cancelan tus trabajos abiertos y próximos, y se retiran tus solicitudes pendientes. Avisamos a las personas afectadas.',
        ],
      },
      {
        heading: 'Qué queda',
        items: [
          'Tus calificaciones, mensajes enviados y trabajos pasados, sin tu nombre.',
          'Las copias de contenido reportado, por un año después de resolverse el reporte.',
          'Si tu cuenta estaba suspendida, un hash con clave de tu correo.',
        ],
      },
    ],
    emailLabel: 'El correo de tu cuenta',
    emailHint: 'Te enviaremos un código para confirmar que eres tú.',
    sendCode: 'Enviarme un código',
    codeTitle: 'Revisa tu correo',
    codeSummary: (email) => `Enviamos un código de 6 dígitos a ${email}.`,
    codeLabel: 'Código de 6 dígitos',
    codeHint: 'Si eliminas tu cuenta, no podrás recuperarla.',
    confirm: 'Eliminar mi cuenta',
    resendCode: 'Pedir otro código',
    deleted: {
      title: 'Eliminamos tu cuenta',
      summary: 'Cerramos tu sesión en todos tus dispositivos. Gracias por usar Sunup.',
    },
    noAccount: {
      title: 'No hay nada que eliminar',
      summary:
        'Ninguna cuenta de Sunup usa ese correo. Si entras con Google o Apple, elimina tu cuenta en la app o escríbenos.',
    },
    errors: {
      emailInvalid: 'Escribe un correo como nombre@ejemplo.com.',
      codeIncorrect: 'Ese código no es correcto. Revisa el correo más reciente e intenta de nuevo.',
      codeExpired: 'Ese código ya no sirve. Pide otro.',
      rateLimited: 'Pediste demasiados códigos. Intenta de nuevo en una hora.',
      unavailable: 'Algo falló de nuestro lado. Intenta de nuevo en unos minutos.',
    },
  },
};
