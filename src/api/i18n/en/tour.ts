export const tour = {
  help: 'Help',
  title: 'Tour: {{tab}}',
  step: 'Step {{number}} of {{total}}',
  previous: 'Previous',
  next: 'Next',
  steps: {
    Plan: {
      resize: {
        title: 'Drag an edge',
        text: 'Drag a round handle to resize the deck. Zoom in for smaller steps.',
      },
      type: {
        title: 'Type an exact size',
        text: 'Tap a green dimension to type it, or use the fields below the drawing.',
      },
      zoom: {
        title: 'Pan and zoom',
        text: 'Two fingers move and zoom the drawing, and never change the deck. A button then appears that zooms to fit.',
      },
      views: {
        title: 'Switch views',
        text: 'The top bar shows the deck plan, the framing plan, and the front and side elevations.',
      },
      draw: {
        title: 'Draw any outline',
        text: 'With Premium, tap each corner, or type each edge. Tap the first corner to close the shape, then confirm.',
      },
      corners: {
        title: 'Edit corners',
        text: 'With Premium, move, add and delete corners on any shape, and mark the edges that are against the house.',
      },
    },
    Structure: {
      frame: {
        title: 'Size the frame',
        text: 'Choose joists, beams and load. The plan redraws, and red pieces fail a check.',
      },
      checks: {
        title: 'Read the result',
        text: 'The bottom bar shows the check that matters most. Scroll down for every check against the 2021 IRC.',
      },
      fixes: {
        title: 'Fix a problem',
        text: 'Tap Show fixes to see each way to clear it, with its price. One tap applies it, and undo takes it back.',
      },
      posts: {
        title: 'Lay out the posts',
        text: 'The last table gives each footing’s position and load. Its marks match the plan.',
      },
    },
    Stairs: {
      add: {
        title: 'Add a stair',
        text: 'Tap an open edge on the plan, or pick it from the list, then tap Add stair.',
      },
      size: {
        title: 'Set its size',
        text: 'Type the width, tread depth and position. The rise follows the deck unless you type one.',
      },
      marks: {
        title: 'Mark the stringers',
        text: 'Tape marks run from one starting point, so small errors do not add up.',
      },
      guards: {
        title: 'Set the railings',
        text: 'Under Railings, pick an edge to turn its railing on or off and to read its baluster marks.',
      },
    },
    Viewer: {
      orbit: {
        title: 'Look around',
        text: 'Drag with one finger to turn the deck. Use two fingers to move it, and pinch to zoom.',
      },
      layers: {
        title: 'Show or hide layers',
        text: 'The top bar turns framing, deck boards, railings, posts and footings on and off.',
      },
      views: {
        title: 'Jump to a view',
        text: 'The bottom bar has five views. Understructure shows the frame from below.',
      },
      pieces: {
        title: 'Tap any piece',
        text: 'See its part mark, size and cut length. Red pieces fail a check.',
      },
      camera: {
        title: 'Camera tools',
        text: 'With Premium, zoom to fit, lock the rotation to one axis, or share a screenshot.',
      },
    },
    Materials: {
      cuts: {
        title: 'Cut from the list',
        text: 'The cut list groups the pieces by type. Each part mark matches the framing plan and the 3D view.',
      },
      diagrams: {
        title: 'Follow the diagrams',
        text: 'Each diagram shows which pieces to cut from one board, and what is left over.',
      },
      purchase: {
        title: 'See what to buy',
        text: 'The purchase list gives lumber in stock lengths, with hardware, fasteners and concrete.',
      },
    },
    Cost: {
      total: {
        title: 'Read the total',
        text: 'It adds materials, labor, tax and your margin, and follows every change to the deck.',
      },
      rates: {
        title: 'Set labor and margin',
        text: 'Labor is a rate by area. The margin is a percentage added to your cost.',
      },
      prices: {
        title: 'Enter your prices',
        text: 'Open a category and replace the starting prices with those of your own yard.',
      },
      extras: {
        title: 'Add other costs',
        text: 'Add a line for a permit, demolition, delivery or anything else that the job needs.',
      },
    },
    Export: {
      document: {
        title: 'Choose a document',
        text: 'Make a client quote, a permit set, a job-site pack or a cost breakdown.',
      },
      options: {
        title: 'Set it up for printing',
        text: 'Scroll down to pick the paper and language and to enter the client. Ink-saving prints black lines with no fills.',
      },
      cad: {
        title: 'Export for other programs',
        text: 'Tap CAD or CSV at the top. DXF has the dimensioned drawings, OBJ and DAE the 3D model, and CSV the lists.',
      },
      share: {
        title: 'Share the file',
        text: 'It is made on your phone, with no signal needed. Then send it, save it or print it.',
      },
    },
  },
};
