import { createServices, type Services } from '@/services/create-services';
import type { AudioPlayer, Ports } from '@/services/ports';

/** The ports whose functions return no promise and change nothing. */
const READ_ONLY_PORT_NAMES: readonly string[] = ['clock', 'system'];

const NO_OP_PLAYER: AudioPlayer = {
  setVolume: () => undefined,
  play: () => undefined,
  isPlaying: () => false,
  getPositionSec: () => 0,
  release: () => undefined,
};

/** Called before each port call, with a name such as `storage.setItem`. May kill the process. */
export type PortCallObserver = (callName: string) => void;

export interface AppProcess {
  services: Services;
  /** Releases the process's players and disconnects the ports. Its later calls never settle. */
  kill(): void;
}

export function startAppProcess(ports: Ports, observePortCall: PortCallObserver): AppProcess {
  const players = new Set<AudioPlayer>();
  let isAlive = true;

  function createPlayer(...args: Parameters<Ports['audio']['createPlayer']>): AudioPlayer {
    observePortCall('audio.createPlayer');
    if (!isAlive) return NO_OP_PLAYER;
    const player = ports.audio.createPlayer(...args);
    players.add(player);
    return {
      ...player,
      play: () => {
        if (isAlive) player.play();
      },
      release: () => {
        if (players.delete(player)) player.release();
      },
    };
  }

  function guardPort(portName: string, port: object): object {
    const functionNames = Object.keys(port).filter(
      (key) => typeof Reflect.get(port, key) === 'function',
    );
    const guardedFunctions = functionNames.map((functionName) => [
      functionName,
      (...args: unknown[]): unknown => {
        observePortCall(`${portName}.${functionName}`);
        return isAlive ? Reflect.get(port, functionName)(...args) : new Promise(() => undefined);
      },
    ]);
    return Object.fromEntries(guardedFunctions);
  }

  const guardedPorts = Object.entries(ports)
    .filter(([portName]) => !READ_ONLY_PORT_NAMES.includes(portName))
    .map(([portName, port]) => [portName, guardPort(portName, port)]);

  return {
    services: createServices({
      ...ports,
      ...Object.fromEntries(guardedPorts),
      audio: { createPlayer },
    }),
    kill: () => {
      isAlive = false;
      for (const player of players) player.release();
      players.clear();
    },
  };
}
