import type { VideoPlayer, VideoPlayerStatus, VideoSourceObject } from 'expo-video';

const LOAD_DURATION_MS = 30;

type Listener = (payload: unknown) => void;

/**
 * expo-video's player on Jest's timers. As on a phone, events arrive asynchronously, and setting
 * playbackRate starts a paused player (iOS).
 */
export class FakeVideoPlayer {
  source: VideoSourceObject | null = null;
  preservesPitch = false;
  durationMs = 60_000;
  /** Loading a source whose uri contains one of these strings fails. */
  failingUris: string[] = [];

  private readonly listeners = new Map<string, Listener[]>();
  private status: VideoPlayerStatus = 'idle';
  private shouldPlay = false;
  private rate = 1;
  private anchor = { positionMs: 0, time: 0 };
  private tickTimer: ReturnType<typeof setInterval> | undefined;
  private loadTimer: ReturnType<typeof setTimeout> | undefined;
  private endTimer: ReturnType<typeof setTimeout> | undefined;

  get playing(): boolean {
    return this.shouldPlay && this.status === 'readyToPlay';
  }

  get positionMs(): number {
    const elapsedMs = this.playing ? (performance.now() - this.anchor.time) * this.rate : 0;
    return Math.min(this.durationMs, this.anchor.positionMs + elapsedMs);
  }

  get currentTime(): number {
    return this.positionMs / 1000;
  }

  set currentTime(seconds: number) {
    this.applyChange(() => (this.anchor.positionMs = seconds * 1000));
  }

  get playbackRate(): number {
    return this.rate;
  }

  set playbackRate(rate: number) {
    this.applyChange(() => {
      this.rate = rate;
      this.shouldPlay = true;
    });
  }

  set timeUpdateEventInterval(seconds: number) {
    clearInterval(this.tickTimer);
    if (seconds > 0) this.tickTimer = setInterval(() => this.emitTick(), seconds * 1000);
  }

  addListener(eventName: string, listener: Listener): void {
    this.listeners.set(eventName, [...(this.listeners.get(eventName) ?? []), listener]);
  }

  play(): void {
    this.applyChange(() => (this.shouldPlay = true));
  }

  pause(): void {
    this.applyChange(() => (this.shouldPlay = false));
  }

  async replaceAsync(source: VideoSourceObject | null): Promise<void> {
    clearTimeout(this.loadTimer);
    this.source = source;
    this.setStatus(source ? 'loading' : 'idle');
    this.currentTime = 0;
    if (!source) return;
    const hasFailed = this.failingUris.some((uri) => source.uri?.includes(uri));
    this.loadTimer = setTimeout(() => this.setStatus(hasFailed ? 'error' : 'readyToPlay'), LOAD_DURATION_MS);
  }

  setStatus(status: VideoPlayerStatus): void {
    this.emitLater('statusChange', { status });
    this.applyChange(() => (this.status = status));
  }

  emitTick(positionMs: number = this.positionMs): void {
    this.emit('timeUpdate', { currentTime: positionMs / 1000 });
  }

  asVideoPlayer(): VideoPlayer {
    return this as unknown as VideoPlayer;
  }

  private applyChange(change: () => void): void {
    const wasPlaying = this.playing;
    this.anchor = { positionMs: this.positionMs, time: performance.now() };
    change();
    if (this.playing !== wasPlaying) this.emitLater('playingChange', { isPlaying: this.playing });

    clearTimeout(this.endTimer);
    if (!this.playing) return;
    this.endTimer = setTimeout(
      () => {
        this.pause();
        this.emitLater('playToEnd', undefined);
      },
      Math.ceil((this.durationMs - this.positionMs) / this.rate),
    );
  }

  private emit(eventName: string, payload: unknown): void {
    for (const listener of this.listeners.get(eventName) ?? []) listener(payload);
  }

  private emitLater(eventName: string, payload: unknown): void {
    setTimeout(() => this.emit(eventName, payload), 0);
  }
}
