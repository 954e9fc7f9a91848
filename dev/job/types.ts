export interface InputFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

/** Adapts a file and the `--params` object to the functions that the worker calls, and their result to JSON. */
type JobCommand = (file: InputFile, params: Record<string, unknown>) => object;
export type JobCommands = Record<string, JobCommand>;
