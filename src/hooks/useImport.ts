import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import { clearImportRequest, importRequestStore, type ImportRequest } from '../data/import-request';
import { createImportDraft } from '../data/projects/import-draft';
import type { ProjectDraft } from '../data/projects/types';
import type { SourceFile } from '../data/services/files';
import { decodeBase64 } from '../utils/encoding/base64';
import { assertPlainText, BINARY_PROBE_LENGTH } from '../utils/formats/file-limits';
import type { FileParts, ImportNotice, ImportSelection } from '../utils/formats/types';

type ImportStep =
  | { readonly name: 'reading'; readonly fraction: number | null }
  | { readonly name: 'choosing'; readonly parts: FileParts }
  | { readonly name: 'failed'; readonly error: unknown; readonly selection: ImportSelection }
  | { readonly name: 'imported'; readonly notices: readonly ImportNotice[] };

export interface FileImport {
  readonly fileName: string;
  readonly step: ImportStep;
  /** The file's structures, once it is known to have several. */
  readonly parts: FileParts | null;
  readonly importSelection: (selection: ImportSelection) => void;
  readonly showParts: (parts: FileParts) => void;
}

const STARTING_STEP: ImportStep = { name: 'reading', fraction: null };

/** Refuses a photo or an archive at once, without sending it to the worker. */
async function readTextChunks(file: SourceFile): Promise<string[]> {
  const chunks = await file.readChunks();
  assertPlainText(new Uint8Array(decodeBase64(chunks[0]?.slice(0, (4 * BINARY_PROBE_LENGTH) / 3) ?? '')));
  return chunks;
}

/** Unmounting ends the request, which a root that Android has recreated would otherwise import again. */
export function useImportRequest(): ImportRequest | null {
  useEffect(() => clearImportRequest, []);
  return useStore(importRequestStore, (state) => state.request);
}

/** Imports one requested file, from mounting on. Unmounting cancels it, and nothing is created. */
export function useFileImport({ source }: ImportRequest, onCreate: (draft: ProjectDraft) => void): FileImport {
  const { files, compute } = useServices();
  const [file] = useState(() => (typeof source === 'string' ? files.receiveFile(source) : source));
  const [step, setStep] = useState(STARTING_STEP);
  const [parts, setParts] = useState<FileParts | null>(null);
  const chunksRef = useRef<Promise<string[]> | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  async function runImport(selection: ImportSelection): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      const chunks = await (chunksRef.current ??= readTextChunks(file));
      const project = await compute.runJob(
        'importFile',
        { fileName: file.name, chunks, ...selection },
        { signal, onProgress: ({ fraction }) => setStep({ name: 'reading', fraction }) },
      );
      if (signal.aborted) return;
      if (project.parts && selection.partIndex === undefined) {
        setParts(project.parts);
        setStep({ name: 'choosing', parts: project.parts });
        return;
      }
      onCreate(createImportDraft(project, 'import'));
      if (project.notices.length > 0) setStep({ name: 'imported', notices: project.notices });
      else clearImportRequest();
    } catch (error) {
      if (!signal.aborted) setStep({ name: 'failed', error, selection });
    }
  }

  const startImport = useEffectEvent(() => void runImport({}));
  useEffect(() => {
    startImport();
    return () => controllerRef.current?.abort();
  }, []);

  return {
    fileName: file.name,
    step,
    parts,
    importSelection(selection) {
      setStep(STARTING_STEP);
      void runImport(selection);
    },
    showParts: (fileParts) => setStep({ name: 'choosing', parts: fileParts }),
  };
}
