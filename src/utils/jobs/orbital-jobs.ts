export const ORBITAL_JOBS = {};
