/** Two ticks at the highest rate, so each boundary is armed by at least one tick. */
const TIMER_HORIZON_MS = 250;
const SEEK_TOLERANCE_MS = 250;
/** Wider than SEEK_TOLERANCE_MS, because a busy JavaScript thread delivers ticks unevenly. */
const FORWARD_JUMP_TOLERANCE_MS = 1000;
const MAX_STALE_TICK_COUNT = 10;

/** isJump marks a seek that the app did not request, such as one from the lock screen. */
export type PositionListener = (positionMs: number, isJump: boolean) => void;

/**
 * Turns the player's 100 ms ticks into a position that never moves backwards between seeks, and
 * reports a boundary between two ticks with a timer.
 */
export class PositionClock {
  positionMs = 0;
  isSeekPending = false;
  rate = 1;

  private lastTick = { positionMs: 0, time: 0 };
  private staleTickCount = 0;
  private isAdvancing = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onPosition: PositionListener) {}

  seekTo(positionMs: number): void {
    this.stop();
    this.positionMs = positionMs;
    this.lastTick = { positionMs, time: performance.now() };
    this.isSeekPending = true;
    this.staleTickCount = 0;
  }

  /** Cancels the timer. The next tick that shows progress allows a new one. */
  stop(): void {
    clearTimeout(this.timer);
    this.isAdvancing = false;
  }

  handleTick(reportedMs: number): void {
    const forwardToleranceMs = this.isSeekPending ? SEEK_TOLERANCE_MS : FORWARD_JUMP_TOLERANCE_MS;
    const isJump =
      reportedMs < this.positionMs - SEEK_TOLERANCE_MS ||
      reportedMs > this.estimatePositionMs() + forwardToleranceMs;

    // Native seeks are asynchronous: ticks with the previous position can still arrive.
    if (isJump && this.isSeekPending && this.staleTickCount < MAX_STALE_TICK_COUNT) {
      this.staleTickCount += 1;
      return;
    }

    this.isSeekPending = false;
    this.isAdvancing = !isJump && reportedMs > this.lastTick.positionMs;
    this.lastTick = { positionMs: reportedMs, time: performance.now() };
    this.positionMs = isJump ? reportedMs : Math.max(this.positionMs, reportedMs);
    this.onPosition(this.positionMs, isJump);
  }

  /** Replaces the timer with one for boundaryMs, unless a later tick can still arm it. */
  scheduleBoundary(boundaryMs: number): void {
    clearTimeout(this.timer);
    if (!this.isAdvancing || boundaryMs - this.lastTick.positionMs > TIMER_HORIZON_MS) return;

    const delayMs = (boundaryMs - this.estimatePositionMs()) / this.rate;
    this.timer = setTimeout(
      () => {
        this.positionMs = Math.max(this.positionMs, boundaryMs);
        this.onPosition(this.positionMs, false);
      },
      Math.max(0, Math.ceil(delayMs)),
    );
  }

  private estimatePositionMs(): number {
    return this.lastTick.positionMs + (performance.now() - this.lastTick.time) * this.rate;
  }
}
