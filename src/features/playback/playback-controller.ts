import type { AudioEngine, AudioListener, AudioSource, AudioState } from './audio-engine';
import { type Excerpt, type ExcerptResult, startExcerpt } from './excerpt-player';
import { type LineMode, selectLineRange } from './line-mode';
import { usePlaybackStore } from './playback-store';
import { usePositionStore } from './position-store';
import {
  countSungTokens,
  findLineIndex,
  findNextBoundaryMs,
  type TimedLine,
  type TimeRange,
} from './timeline';

const DUCKED_VOLUME = 0.15;
/** The decoded audio can be a few frames shorter than its durationMs. */
const END_MARGIN_MS = 100;

interface Suspension {
  positionMs: number;
  wasPlaying: boolean;
  resolve: (result: ExcerptResult) => void;
}

/** Follows the lyrics of the open song: highlight, line replay, loop and pause at line end. */
export class PlaybackController {
  private source: AudioSource | null = null;
  private lines: readonly TimedLine[] = [];
  /** The range at whose end playback pauses or loops. It stays set while paused there. */
  private range: TimeRange | null = null;
  private lastSeekMs = 0;
  private lyricDelayMs = 0;
  /** The song's state while an excerpt has the engine. */
  private suspension: Suspension | null = null;

  private readonly listener: AudioListener = {
    onPosition: (positionMs, isJump) => this.handlePosition(positionMs, isJump),
    onStateChange: (state) => this.handleStateChange(state),
    onEnd: () => this.handleEnd(),
  };

  constructor(private readonly engine: AudioEngine) {
    engine.listener = this.listener;
  }

  /** Replaces the song, or closes it when source is null. A loop does not carry over. */
  open(source: AudioSource | null, shouldPlay: boolean): void {
    this.releaseSuspension('cancelled');
    this.source = source;
    this.lines = [];
    if (usePlaybackStore.getState().lineMode === 'loop') {
      usePlaybackStore.setState({ lineMode: 'continuous' });
    }
    this.engine.open(source, 0, shouldPlay);
    this.restartAt(0);
  }

  setLines(lines: readonly TimedLine[]): void {
    this.lines = lines;
    this.range ??= this.selectRange(this.getPositionMs());
    this.publishPosition();
  }

  /** Also retries after an error, and restarts a song that is at its end, where a native player would stay. */
  play(): void {
    this.stopExcerpt();
    const isAtEnd = this.getPositionMs() >= (this.source?.durationMs ?? Infinity) - END_MARGIN_MS;
    if (isAtEnd || usePlaybackStore.getState().hasEnded) this.seekTo(0);
    this.resetRange();
    this.engine.play();
  }

  pause(): void {
    if (this.suspension) this.suspension.wasPlaying = false;
    this.stopExcerpt();
    this.engine.pause();
  }

  togglePlayback(): void {
    if (usePlaybackStore.getState().isPlaying) this.pause();
    else this.play();
  }

  seekTo(positionMs: number): void {
    this.stopExcerpt();
    const clampedMs = Math.min(Math.max(0, positionMs), this.source?.durationMs ?? 0);
    this.engine.seekTo(clampedMs);
    this.restartAt(clampedMs);
  }

  /** Plays a line, or any other range, once and pauses at its end. The loop mode repeats it. */
  playRange(range: TimeRange): void {
    this.seekTo(range.startMs);
    this.range = range;
    this.engine.play();
  }

  skipLines(offset: 1 | -1): void {
    const line = this.lines[usePositionStore.getState().lineIndex + offset];
    if (!line && offset === 1) return;
    const { isPausedAtLineEnd } = usePlaybackStore.getState();
    this.seekTo(line?.startMs ?? 0);
    if (isPausedAtLineEnd) this.engine.play();
  }

  setRate(rate: number): void {
    usePlaybackStore.setState({ rate });
    this.engine.setRate(rate);
  }

  setLineMode(lineMode: LineMode): void {
    usePlaybackStore.setState({ lineMode });
    if (!usePlaybackStore.getState().isPausedAtLineEnd) this.resetRange();
  }

  /** Lowers the music while other audio, such as speech, plays over it. */
  setDucking(isDucked: boolean): void {
    this.engine.setVolume(isDucked ? DUCKED_VOLUME : 1);
  }

  setLyricDelay(lyricDelayMs: number): void {
    this.lyricDelayMs = lyricDelayMs;
  }

  /** The exact position, for timing a tap. Components read the position store instead. */
  readPositionMs(): number {
    return this.suspension?.positionMs ?? this.engine.readPositionMs();
  }

  /** Plays a range of any song, then restores this song, its position and its play state. */
  playExcerpt(excerpt: Excerpt): Promise<ExcerptResult> {
    const { positionMs, wasPlaying } = this.suspension ?? {
      positionMs: Math.max(this.getPositionMs(), this.readPositionMs()),
      wasPlaying: this.engine.state.isPlaying,
    };
    this.releaseSuspension('cancelled');
    usePlaybackStore.setState({ excerptId: excerpt.id });
    return new Promise((resolve) => {
      this.suspension = { positionMs, wasPlaying, resolve };
      startExcerpt(this.engine, excerpt, (result) => this.finishExcerpt(result));
    });
  }

  stopExcerpt(): void {
    this.finishExcerpt('cancelled');
  }

  private finishExcerpt(result: ExcerptResult): void {
    if (!this.suspension) return;
    const { positionMs, wasPlaying } = this.suspension;
    this.releaseSuspension(result);
    this.engine.open(this.source, positionMs, wasPlaying);
  }

  private releaseSuspension(result: ExcerptResult): void {
    this.suspension?.resolve(result);
    this.suspension = null;
    this.engine.listener = this.listener;
    usePlaybackStore.setState({ excerptId: null });
  }

  private getPositionMs(): number {
    return this.suspension?.positionMs ?? this.engine.clock.positionMs;
  }

  private selectRange(positionMs: number): TimeRange | null {
    return selectLineRange(this.lines, positionMs, usePlaybackStore.getState().lineMode);
  }

  /** Cancels a pending pause. A loop takes the highlighted line, which can trail the position. */
  private resetRange(): void {
    const isLooping = usePlaybackStore.getState().lineMode === 'loop';
    this.range = this.selectRange(isLooping ? this.getLyricPositionMs() : this.getPositionMs());
    usePlaybackStore.setState({ isPausedAtLineEnd: false, hasEnded: false });
  }

  private restartAt(positionMs: number): void {
    this.lastSeekMs = positionMs;
    this.range = null;
    this.resetRange();
    this.publishPosition();
  }

  /** lyricDelayMs is wall-clock time; positions are media time. */
  private getMediaDelayMs(): number {
    return Math.round(this.lyricDelayMs * this.engine.clock.rate);
  }

  /** The position that the learner hears, kept inside the range so that its line stays highlighted. */
  private getLyricPositionMs(): number {
    const lastRangeMs = (this.range?.endMs ?? Infinity) - 1;
    if (this.range && usePlaybackStore.getState().isPausedAtLineEnd) return lastRangeMs;
    const heardMs = Math.max(this.getPositionMs() - this.getMediaDelayMs(), this.lastSeekMs);
    return Math.min(heardMs, lastRangeMs);
  }

  private publishPosition(): void {
    const lyricPositionMs = this.getLyricPositionMs();
    const lineIndex = findLineIndex(this.lines, lyricPositionMs);
    usePositionStore.setState({
      positionMs: Math.round(this.getPositionMs()),
      lineIndex,
      sungTokenCount: countSungTokens(this.lines[lineIndex], lyricPositionMs),
    });
  }

  private handlePosition(positionMs: number, isJump: boolean): void {
    if (isJump) this.restartAt(positionMs);
    // Ticks reach this check too, because Android suspends timers in the background.
    if (this.range && positionMs >= this.range.endMs) {
      this.finishRange(this.range);
      return;
    }
    const lyricBoundaryMs = findNextBoundaryMs(this.lines, this.getLyricPositionMs());
    this.engine.clock.scheduleBoundary(
      Math.min(lyricBoundaryMs + this.getMediaDelayMs(), this.range?.endMs ?? Infinity),
    );
    this.publishPosition();
  }

  private finishRange(range: TimeRange): void {
    const { lineMode, isPausedAtLineEnd } = usePlaybackStore.getState();
    if (isPausedAtLineEnd) return;
    if (lineMode === 'loop') {
      this.playRange(range);
      return;
    }
    this.engine.pause();
    usePlaybackStore.setState({ isPausedAtLineEnd: true });
    this.publishPosition();
  }

  private handleStateChange(state: AudioState): void {
    const { isPlaying, isPausedAtLineEnd, hasEnded } = usePlaybackStore.getState();
    // Play on the lock screen starts the player without a call to play().
    if (state.isPlaying && !isPlaying && (isPausedAtLineEnd || hasEnded)) this.resetRange();
    usePlaybackStore.setState(state);
  }

  private handleEnd(): void {
    if (this.range) {
      // A last line that ends with the audio gets no tick at its endMs.
      this.engine.clock.positionMs = Math.max(this.getPositionMs(), this.range.endMs);
      this.finishRange(this.range);
      return;
    }
    this.engine.pause();
    usePlaybackStore.setState({ hasEnded: true });
  }
}
