export const FORCE_FIELD_JOBS = {};
