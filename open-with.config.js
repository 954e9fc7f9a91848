// Registers the app for "Open with". app.config.ts spreads these into its iOS and Android sections.

const DOCUMENT_TYPES = [
  { id: 'cif', name: 'Crystallographic Information File', extensions: ['cif', 'mcif', 'mmcif'] },
  { id: 'xyz', name: 'XYZ coordinates', extensions: ['xyz', 'extxyz'] },
  { id: 'mol', name: 'MDL molfile', extensions: ['mol', 'sdf'] },
  { id: 'pdb', name: 'Protein Data Bank file', extensions: ['pdb', 'ent'] },
  { id: 'poscar', name: 'VASP structure', extensions: ['vasp', 'poscar'] },
  { id: 'cube', name: 'Gaussian cube file', extensions: ['cub', 'cube'] },
  { id: 'molden', name: 'Molden file', extensions: ['molden'] },
];

const getTypeIdentifier = (id) => `app.cellwright.${id}`;

exports.IOS_INFO_PLIST = {
  UTImportedTypeDeclarations: DOCUMENT_TYPES.map(({ id, name, extensions }) => ({
    UTTypeIdentifier: getTypeIdentifier(id),
    UTTypeDescription: name,
    UTTypeConformsTo: ['public.plain-text'],
    UTTypeTagSpecification: { 'public.filename-extension': extensions },
  })),
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Structure file',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      // POSCAR and XDATCAR have no extension, and another app may own one of the others: both arrive as public.data.
      LSItemContentTypes: [...DOCUMENT_TYPES.map(({ id }) => getTypeIdentifier(id)), 'public.data'],
    },
  ],
  LSSupportsOpeningDocumentsInPlace: false,
};

// Content URIs often have no extension, so the filter goes by the types that providers give these files.
exports.ANDROID_INTENT_FILTERS = [
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: ['chemical/*', 'text/plain', 'application/octet-stream'].map((mimeType) => ({ scheme: 'content', mimeType })),
  },
];
