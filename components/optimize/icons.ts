/** A plus sign before an H. */
export const ADD_HYDROGENS_ICON = 'M2.5 12h7M6 8.5v7M13 5.5v13M21 5.5v13M13 12h8';
/** A centre with two plain bonds, a wedge and a hashed bond. */
export const STEREO_ICON = 'M11 12V3.5M11 12l-7.5 4M11 12l1.5 8.5 3.5-1.6zM15 11.6v1.4M18 11v3M21 10.4v4.6';
