export const SURFACE_JOBS = {};
