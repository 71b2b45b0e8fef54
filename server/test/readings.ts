import { at, ok } from './backend';

/** A reading of L01 at that time today. */
export const reading = (time, counter, status = 'running') => ({
  loom: 'L01',
  status,
  counter,
  at: at(time),
});

/** A mill whose loom L01 is linked to a gateway. */
export const aGatewayLoom = async (backend, options?) => {
  const mill = await backend.aMill(options);
  const gateway = await mill.addGateway([mill.loom]);
  return {
    ...mill,
    gateway,
    send: (...readings) => ok(gateway.send(readings)),
    detail: () => mill.manager.detail(mill.loom),
  };
};
