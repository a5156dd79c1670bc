import { uuid } from 'expo';
import { useRef } from 'react';

/**
 * Returns a function that gives the id under which to send `content`. A retry of the same content gets the same id, so
 * a call whose response was lost creates no duplicate.
 */
export function useSubmissionId(): (content: unknown) => string {
  const lastSubmission = useRef<{ json: string; id: string }>(undefined);
  return (content) => {
    const json = JSON.stringify(content);
    if (lastSubmission.current?.json !== json) lastSubmission.current = { json, id: uuid.v4() };
    return lastSubmission.current.id;
  };
}
