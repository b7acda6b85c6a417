// Calls a worker's functions from the page.

/** A worker, a worker's own scope, or a broadcast channel. */
type Port = Pick<EventTarget, 'addEventListener'> & { postMessage(message: unknown): void };

type Functions = Record<string, (...inputs: never[]) => unknown>;

export type Call<Served extends Functions> = <Name extends keyof Served>(
  name: Name,
  ...inputs: Parameters<Served[Name]>
) => Promise<Awaited<ReturnType<Served[Name]>>>;

interface Reply {
  id: number;
  value?: unknown;
  /** As text, since not every browser can post an error. */
  failure?: string;
}

/** Run it in the worker. */
export function serve(port: Port, functions: Functions): void {
  port.addEventListener('message', async (event) => {
    const { id, name, inputs } = (event as MessageEvent<{ id: number; name: string; inputs: never[] }>).data;
    try {
      port.postMessage({ id, value: await functions[name]?.(...inputs) });
    } catch (error) {
      port.postMessage({ id, failure: String(error) });
    }
  });
}

const NOT_LOADED = 'Part of the app did not load. Reload the page.';

export function callerOf<Served extends Functions>(port: Port): Call<Served> {
  const waiting = new Map<number, (reply: Reply) => void>();
  let calls = 0;
  let broken = false;

  port.addEventListener('message', (event) => {
    const reply = (event as MessageEvent<Reply>).data;
    waiting.get(reply.id)?.(reply);
    waiting.delete(reply.id);
  });
  port.addEventListener('error', () => {
    broken = true;
    waiting.forEach((settle, id) => settle({ id, failure: NOT_LOADED }));
  });

  return (name, ...inputs) =>
    new Promise((resolve, reject) => {
      if (broken) throw new Error(NOT_LOADED);
      const id = ++calls;
      waiting.set(id, ({ value, failure }) =>
        failure ? reject(new Error(failure)) : resolve(value as never),
      );
      port.postMessage({ id, name, inputs });
    });
}
