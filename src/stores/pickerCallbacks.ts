// Route parameters must be serialisable, so a picker route carries the id of its callback.
const callbacks = new Map<string, (result: never) => void>();
let callbackCount = 0;

export function registerPickerCallback(callback: (result: never) => void): string {
  callbackCount += 1;
  callbacks.set(String(callbackCount), callback);
  return String(callbackCount);
}

export function takePickerCallback<Result>(callbackId: string): ((result: Result) => void) | undefined {
  const callback = callbacks.get(callbackId);
  callbacks.delete(callbackId);
  return callback as ((result: Result) => void) | undefined;
}
