import type { LiveFrame, Topic } from '@timesheet/core/api/topics';
import type { WebSocket } from 'ws';
import type { Actor } from '../http/context';

/** A burst is told once it has paused this long, or has lasted the longest wait. */
const QUIET_MS = 250;
const LONGEST_WAIT_MS = 2000;
const MAX_UNREAD_BYTES = 64 * 1024;

/** One open socket, and the changes that it has yet to hear of. */
export class Viewer {
  private readonly pending = new Set<Topic>();
  private pendingSince = 0;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    readonly socket: WebSocket,
    readonly token: string,
    readonly companyId: string,
    readonly actor: Actor,
  ) {}

  notify(topic: Topic): void {
    if (topic === 'messages') return this.send({ type: 'changed', topics: [topic] });
    this.pending.add(topic);
    if (!this.timer) {
      this.pendingSince = performance.now();
      this.timer = setTimeout(() => this.flush(), QUIET_MS);
    } else if (performance.now() - this.pendingSince < LONGEST_WAIT_MS - QUIET_MS) {
      this.timer.refresh();
    }
  }

  send(frame: LiveFrame): void {
    // A reader that has fallen behind reconnects and refetches, rather than filling our memory.
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) this.socket.terminate();
    else if (this.socket.readyState === this.socket.OPEN) this.socket.send(JSON.stringify(frame));
  }

  private flush(): void {
    this.timer = undefined;
    this.send({ type: 'changed', topics: [...this.pending] });
    this.pending.clear();
  }
}
