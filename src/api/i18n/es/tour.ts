import type { tour as english } from '../en/tour';

export const tour: typeof english = {
  help: 'Ayuda',
  title: 'Guía: {{tab}}',
  step: 'Paso {{number}} de {{total}}',
  previous: 'Anterior',
  next: 'Siguiente',
  steps: {
    Plan: {
      resize: {
        title: 'Arrastre un lado',
        text: 'Arrastre un control redondo para cambiar el tamaño. Acerque el plano para pasos más finos.',
      },
      type: {
        title: 'Escriba una medida exacta',
        text: 'Toque una medida verde para escribirla, o use los campos debajo del plano.',
      },
      zoom: {
        title: 'Mueva y amplíe',
        text: 'Con dos dedos mueve y amplía el plano sin cambiar la terraza. Luego aparece un botón para ajustarlo.',
      },
      views: {
        title: 'Cambie de vista',
        text: 'La barra superior muestra la terraza, la estructura y las elevaciones frontal y lateral.',
      },
      draw: {
        title: 'Dibuje cualquier contorno',
        text: 'Con Premium, toque cada esquina o escriba cada lado. Toque la primera esquina para cerrar y confirme.',
      },
      corners: {
        title: 'Edite las esquinas',
        text: 'Con Premium, mueva, agregue y elimine esquinas, y marque los lados que están contra la casa.',
      },
    },
    Structure: {
      frame: {
        title: 'Dimensione la estructura',
        text: 'Elija viguetas, vigas y carga. El plano se actualiza y las piezas rojas no cumplen una revisión.',
      },
      checks: {
        title: 'Lea el resultado',
        text: 'La barra inferior muestra la revisión más importante. Más abajo están todas, según el IRC 2021.',
      },
      fixes: {
        title: 'Corrija un problema',
        text: 'Toque Ver soluciones para ver cada opción con su precio. Un toque la aplica y puede deshacerla.',
      },
      posts: {
        title: 'Ubique los postes',
        text: 'La última tabla da la posición y la carga de cada zapata. Sus marcas coinciden con el plano.',
      },
    },
    Stairs: {
      add: {
        title: 'Agregue una escalera',
        text: 'Toque un lado abierto en el plano, o elíjalo en la lista, y luego toque Agregar escalera.',
      },
      size: {
        title: 'Defina su tamaño',
        text: 'Escriba el ancho, la huella y la posición. La altura sigue a la terraza, salvo que escriba otra.',
      },
      marks: {
        title: 'Marque las zancas',
        text: 'Las marcas de cinta parten de un mismo punto, así los errores pequeños no se acumulan.',
      },
      guards: {
        title: 'Defina las barandas',
        text: 'En Barandas, elija un lado para poner o quitar su baranda y ver las marcas de sus balaustres.',
      },
    },
    Viewer: {
      orbit: {
        title: 'Mire alrededor',
        text: 'Arrastre con un dedo para girar el modelo. Use dos dedos para moverlo y pellizque para acercar.',
      },
      layers: {
        title: 'Muestre u oculte capas',
        text: 'La barra superior activa y desactiva la estructura, las tablas, las barandas, los postes y las zapatas.',
      },
      views: {
        title: 'Cambie de vista',
        text: 'La barra inferior tiene cinco vistas. «Desde abajo» muestra la estructura por debajo.',
      },
      pieces: {
        title: 'Toque una pieza',
        text: 'Vea su marca, medida y largo de corte. Las piezas rojas no cumplen una revisión.',
      },
      camera: {
        title: 'Herramientas de cámara',
        text: 'Con Premium, ajuste el modelo a la pantalla, bloquee el giro en un eje o comparta una captura.',
      },
    },
    Materials: {
      cuts: {
        title: 'Corte según la lista',
        text: 'La lista de cortes agrupa las piezas por tipo. Cada marca coincide con el plano y la vista 3D.',
      },
      diagrams: {
        title: 'Siga los diagramas',
        text: 'Cada diagrama muestra qué piezas salen de una tabla y cuánto sobra.',
      },
      purchase: {
        title: 'Vea qué comprar',
        text: 'La lista de compra da la madera en largos comerciales, con herrajes, sujetadores y concreto.',
      },
    },
    Cost: {
      total: {
        title: 'Consulte el total',
        text: 'Suma materiales, mano de obra, impuesto y su margen, y se actualiza con cada cambio.',
      },
      rates: {
        title: 'Defina mano de obra y margen',
        text: 'La mano de obra es una tarifa por área. El margen es un porcentaje que se suma a su costo.',
      },
      prices: {
        title: 'Ingrese sus precios',
        text: 'Abra una categoría y reemplace los precios iniciales por los de su proveedor.',
      },
      extras: {
        title: 'Agregue otros costos',
        text: 'Agregue una línea para el permiso, la demolición, la entrega u otro gasto de la obra.',
      },
    },
    Export: {
      document: {
        title: 'Elija un documento',
        text: 'Cree una cotización, planos para el permiso, un paquete de obra o un desglose de costos.',
      },
      options: {
        title: 'Prepárelo para imprimir',
        text: 'Más abajo, elija el papel y el idioma y escriba los datos del cliente. El ahorro de tinta imprime líneas negras sin rellenos.',
      },
      cad: {
        title: 'Exporte a otros programas',
        text: 'Toque CAD o CSV arriba. DXF contiene los planos con medidas; OBJ y DAE, el modelo 3D; y CSV, las listas.',
      },
      share: {
        title: 'Comparta el archivo',
        text: 'Se crea en su teléfono, sin necesidad de señal. Luego envíelo, guárdelo o imprímalo.',
      },
    },
  },
};
