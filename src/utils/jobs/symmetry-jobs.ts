export const SYMMETRY_JOBS = {};
