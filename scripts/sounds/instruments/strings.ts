import { createModalInstrument, getStringModes } from "../synthesis/modal";

export const harp = createModalInstrument({
  attackSec: 0.005,
  modes: getStringModes({ pluckPosition: 0.3, rolloff: 2, decaySec: 1.9 }),
});

export const koto = createModalInstrument({
  modes: getStringModes({ pluckPosition: 0.17, rolloff: 1.5, decaySec: 1.4 }),
});

export const banjo = createModalInstrument({
  attackSec: 0.001,
  modes: getStringModes({
    pluckPosition: 0.12,
    rolloff: 1.2,
    decaySec: 1.3,
    inharmonicity: 0.0003,
  }),
});

export const piano = createModalInstrument({
  attackSec: 0.003,
  releaseSec: 0.15,
  modes: getStringModes({
    pluckPosition: 0.125,
    rolloff: 1.8,
    decaySec: 3.2,
    inharmonicity: 0.0009,
  }),
});
