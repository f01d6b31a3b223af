// The parts of FFmpeg that the phone apps contain. They cover the formats that
// cpp/codec/Demuxer.cpp accepts and that cpp/codec writes. No video codec is among them.
const COMPONENTS = {
  protocol: 'file',
  // `mpegps` is the component name of the format `mpeg`; `mpegvideo` identifies its video stream.
  demuxer:
    'wav,w64,aiff,caf,au,flac,mp3,aac,ac3,eac3,amr,ape,wv,ogg,mov,matroska,avi,asf,flv,' +
    'mpegps,mpegts,mpegvideo',
  parser: 'aac,aac_latm,ac3,amr,dca,flac,mlp,mpegaudio,opus,vorbis',
  decoder:
    'aac,aac_latm,ac3,adpcm_ima_qt,adpcm_ima_wav,adpcm_ms,alac,amrnb,amrwb,ape,dca,eac3,flac,' +
    'gsm_ms,mp1float,mp2float,mp3float,nellymoser,opus,pcm_*,truehd,vorbis,wavpack,wmalossless,' +
    'wmapro,wmav1,wmav2',
  encoder: 'aac,alac,flac,libmp3lame,pcm_s24le',
  muxer: 'adts,flac,ipod,matroska,mp3,wav',
  // Converts the AAC of an MPEG transport stream for the `ipod` muxer.
  bsf: 'aac_adtstoasc',
};

/** Arguments of FFmpeg's `configure`, quoted for a shell. */
export const FFMPEG_COMPONENT_OPTIONS = [
  '--disable-everything',
  '--disable-network',
  ...Object.entries(COMPONENTS).map(([kind, names]) => `'--enable-${kind}=${names}'`),
].join(' ');
