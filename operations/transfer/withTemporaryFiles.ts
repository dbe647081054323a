import type { Context } from '../context';

/** Runs `task`, and then removes each file at a URI that it created. */
export async function withTemporaryFiles<Result>(
  { services: { files, createId } }: Context,
  task: (createTemporaryUri: () => string) => Promise<Result>,
): Promise<Result> {
  const uris: string[] = [];
  try {
    return await task(() => {
      const uri = files.getUri('cache', `${createId()}.tmp`);
      uris.push(uri);
      return uri;
    });
  } finally {
    uris.forEach(uri => files.remove(uri));
  }
}
