import { useState } from 'react';

type FieldKey = string | number;

interface InvalidFields {
  readonly hasInvalidField: boolean;
  readonly markValid: (key: FieldKey) => void;
  readonly markInvalid: (key: FieldKey) => void;
}

/** Tracks which fields of a form hold unusable text, so that the form can disable its action. */
export function useInvalidFields(): InvalidFields {
  const [invalidKeys, setInvalidKeys] = useState<readonly FieldKey[]>([]);
  return {
    hasInvalidField: invalidKeys.length > 0,
    markValid: (key) => setInvalidKeys((keys) => keys.filter((other) => other !== key)),
    markInvalid: (key) => setInvalidKeys((keys) => [...keys, key]),
  };
}
