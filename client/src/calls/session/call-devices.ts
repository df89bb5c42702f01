import type { LocalMedia, MediaChoices, OpenMedia } from "@/platform/calls/media-types";
import type { CallView } from "../call-types";

export type DevicesView = Pick<CallView, "capture" | "choices" | "cameraUnavailable">;

/** The microphone and camera of one call. The controls work while the devices are still opening. */
export class CallDevices {
  private media: LocalMedia | null = null;
  private camera: "idle" | "opening" | "failed" = "idle";
  private isReleased = false;

  constructor(
    private choices: MediaChoices,
    private readonly openMedia: OpenMedia,
    private readonly onChange: () => void,
  ) {}

  get view(): DevicesView {
    const { choices, camera } = this;
    const capture = this.media?.capture ?? null;
    const isTaken = camera === "idle" && choices.cameraOn && capture?.cameraLive === false;
    return { capture, choices, cameraUnavailable: camera === "failed" || isTaken };
  }

  /** Rejects without a microphone. */
  async open(): Promise<void> {
    const asked = this.choices;
    const media = await this.openMedia(asked, this.onChange);
    if (this.isReleased) return media.release();
    this.media = media;
    media.setMuted(this.choices.muted);
    if (asked.cameraOn && !this.choices.cameraOn) await media.setCameraOn(false);
    const hasCamera = media.capture.stream.getVideoTracks().length > 0;
    if (asked.cameraOn && this.choices.cameraOn && !hasCamera) this.camera = "failed";
    this.choose({ cameraOn: this.choices.cameraOn && hasCamera });
  }

  setMuted(muted: boolean): void {
    this.media?.setMuted(muted);
    this.choose({ muted });
  }

  async setCameraOn(cameraOn: boolean): Promise<void> {
    this.camera = "opening";
    this.choose({ cameraOn });
    try {
      await this.media?.setCameraOn(cameraOn);
      this.camera = "idle";
      this.choose({});
    } catch (error) {
      this.camera = "failed";
      this.choose({ cameraOn: false });
      throw error;
    }
  }

  async flipCamera(): Promise<void> {
    await this.media?.flip();
  }

  release(): void {
    this.isReleased = true;
    this.media?.release();
    this.media = null;
  }

  private choose(change: Partial<MediaChoices>): void {
    this.choices = { ...this.choices, ...change };
    if (!this.isReleased) this.onChange();
  }
}
