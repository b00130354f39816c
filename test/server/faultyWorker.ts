export function echoInput(input: string) {
  return input;
}

export function blockForever() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}

export function exitThread() {
  process.exit(1);
}
