const SDP = [
  'v=0',
  'o=- 1 1 IN IP4 127.0.0.1',
  's=-',
  't=0 0',
  'm=audio 9 UDP/TLS/RTP/SAVPF 0',
  'c=IN IP4 127.0.0.1',
  '',
].join('\r\n');

class StubPeerConnection extends EventTarget {
  iceGatheringState = 'complete';
  localDescription: RTCSessionDescriptionInit | null = null;

  async createOffer() {
    return { type: 'offer', sdp: SDP };
  }

  async createAnswer() {
    return { type: 'answer', sdp: SDP };
  }

  async setLocalDescription(description: RTCSessionDescriptionInit) {
    this.localDescription = description;
  }

  async setRemoteDescription() {}

  close() {}
}

/** Defines the WebRTC globals that JsSIP reads. Signaling works, and no media is sent. */
export function installStubWebRtc() {
  Object.assign(globalThis, {
    window: globalThis,
    RTCPeerConnection: StubPeerConnection,
    RTCSessionDescription: Object,
  });
  const mediaDevices = { getUserMedia: async () => ({ getTracks: () => [] }) };
  Object.defineProperty(globalThis, 'navigator', { value: { mediaDevices } });
}
