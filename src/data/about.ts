interface AboutSection {
  readonly title: string;
  readonly entries: readonly (readonly [name: string, text: string])[];
}

export const ABOUT_SECTIONS: readonly AboutSection[] = [
  {
    title: 'Privacy',
    entries: [
      ['Your projects', 'They are stored and calculated on this device. There is no account, advertising or tracking.'],
      [
        'Online search',
        'What you search for goes to our server, which asks PubChem, the Materials Project or the Crystallography Open Database.',
      ],
      [
        'The assistant',
        'Your question goes through our server to a model service, with the formula and cell of your project if you attach it. Questions may be collected and linked to you.',
      ],
      [
        'Voice',
        'Speech is transcribed on this device where it can be. Otherwise the system’s recogniser hears it, and only after you agree.',
      ],
    ],
  },
  {
    title: 'Data credits',
    entries: [
      [
        'Elements',
        'Masses: Meija et al. (2016). Covalent radii: Cordero et al. (2008). Van der Waals radii: Alvarez (2013). Colours: Jmol.',
      ],
      ['Scattering', 'International Tables for Crystallography C; Peng et al. (1996); Sears (1992).'],
      ['Symmetry', 'International Tables B; Hall (1981). Brillouin-zone paths: Hinuma et al. (2017).'],
      ['Force field and orbitals', 'UFF: Rappé et al. (1992). Extended Hückel: Hoffmann (1963).'],
      [
        'Online structures',
        'PubChem; the Materials Project (CC BY 4.0); the Crystallography Open Database (public domain).',
      ],
      ['Software', 'OpenChemLib, moyo, three.js, React Native and Expo. The typeface is Inter.'],
    ],
  },
];
