import type { Clock } from '../system';
import { lifecycle } from './lifecycle';

const MINUTE_MS = 60_000;

export const clock: Clock = {
  now: () => new Date(),

  onTick(listener) {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      timer = setTimeout(emitTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }

    function emitTick(): void {
      clearTimeout(timer);
      scheduleTick();
      listener();
    }

    scheduleTick();
    const unsubscribe = lifecycle.onChange(() => {
      if (lifecycle.isForeground()) emitTick();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  },
};
