import { defineStrings } from './define-strings';

export const player = defineStrings({
  en: {
    song: 'Song', play: 'Play', pause: 'Pause', stop: 'Stop playing', stopExcerpt: 'Stop',
    open: 'Now playing: %{title}', close: 'Close player',
    previousLine: 'Previous line', nextLine: 'Next line', nextSong: 'Next song',
    replayLine: 'Replay line %{number}', replayCurrentLine: 'Replay line %{number}, current line',
    position: 'Position in the song', positionValue: '%{position} of %{duration}',
    hint: 'Tap a word for its meaning.\nTap beside a line to hear it again.',
    pinyin: 'Pinyin', options: 'Player options', playback: 'Playback',
    speed: 'Speed', speedValue: 'Speed: %{rate}', loopLine: 'Loop this line',
    pauseAfterLine: 'Pause after each line', pauseAfterLineHelp: 'Say it back, then press play for the next one.',
    lineModeStatus: { loop: 'Looping this line', pause: 'Pausing after each line' },
    buffering: 'Buffering…', audioUnavailable: 'Audio unavailable', audioOffline: 'Offline, audio unavailable',
    noLyrics: 'No lyrics yet',
    songUnavailable: 'This song isn’t available', songUnavailableHelp: 'It’s no longer in the library. Words you saved from it are still yours.',
  },
  es: {
    song: 'Canción', play: 'Reproducir', pause: 'Pausar', stop: 'Dejar de reproducir', stopExcerpt: 'Detener',
    open: 'Sonando: %{title}', close: 'Cerrar el reproductor',
    previousLine: 'Verso anterior', nextLine: 'Verso siguiente', nextSong: 'Canción siguiente',
    replayLine: 'Repetir el verso %{number}', replayCurrentLine: 'Repetir el verso %{number}, verso actual',
    position: 'Posición en la canción', positionValue: '%{position} de %{duration}',
    hint: 'Toca una palabra para ver su significado.\nToca junto a un verso para oírlo de nuevo.',
    pinyin: 'Pinyin', options: 'Opciones del reproductor', playback: 'Reproducción',
    speed: 'Velocidad', speedValue: 'Velocidad: %{rate}', loopLine: 'Repetir este verso en bucle',
    pauseAfterLine: 'Pausar tras cada verso', pauseAfterLineHelp: 'Repítelo en voz alta y pulsa reproducir para seguir.',
    lineModeStatus: { loop: 'Verso en bucle', pause: 'Pausa tras cada verso' },
    buffering: 'Cargando…', audioUnavailable: 'Audio no disponible', audioOffline: 'Sin conexión, audio no disponible',
    noLyrics: 'Aún no hay letra',
    songUnavailable: 'Esta canción no está disponible', songUnavailableHelp: 'Ya no está en la biblioteca. Las palabras que guardaste siguen siendo tuyas.',
  },
});
