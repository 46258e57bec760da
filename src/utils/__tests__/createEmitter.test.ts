import { createEmitter } from '../createEmitter';

describe('createEmitter', () => {
  it('calls a listener until it unsubscribes', () => {
    const emitter = createEmitter();
    const listener = jest.fn();
    const unsubscribe = emitter.subscribe(listener);

    emitter.emit('first');
    unsubscribe();
    emitter.emit('second');

    expect(listener.mock.calls).toEqual([['first']]);
  });

  it('does not call a listener during the emit in which it subscribed', () => {
    const emitter = createEmitter();
    const listener = jest.fn();
    emitter.subscribe(() => emitter.subscribe(listener));

    emitter.emit();

    expect(listener).not.toHaveBeenCalled();
  });
});
