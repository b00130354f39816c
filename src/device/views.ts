import type { IsoDate, Language } from '@vigenta/core';
import type { ComponentType, Ref } from 'react';
import type { Point } from './images';

export interface CameraHandle {
  /** Resolves to a temporary, unmirrored JPEG with the preview's field of view. */
  takePhoto(): Promise<string>;
  /** `point` is in the view's coordinates. Does nothing on a fixed-focus camera. */
  focusAt(point: Point): Promise<void>;
}

export interface CameraCapabilities {
  hasTorch: boolean;
  /** Width divided by height of the upright photo. */
  aspectRatio: number;
}

export type CameraFailure = 'no_camera' | 'camera_error';

/** Fills its parent, and shows the whole frame centered in it. Requires the camera permission. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  position: 'back' | 'front';
  isActive: boolean;
  isTorchOn: boolean;
  onReady(capabilities: CameraCapabilities): void;
  onFailure(failure: CameraFailure): void;
  /** Enables face detection. */
  onFaceCountChange?(faceCount: number): void;
}

/** A modal picker that is open while mounted. It calls exactly one of its callbacks. */
export interface DatePickerProps {
  initialDate: IsoDate;
  maxDate?: IsoDate;
  language: Language;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: IsoDate): void;
  onCancel(): void;
}

export type PdfFailure = 'pdf_password_required' | 'file_damaged';

/** Fills its parent with a local PDF that scrolls vertically and zooms. */
export interface PdfViewProps {
  uri: string;
  onLoad(pageCount: number): void;
  onFailure(failure: PdfFailure): void;
}

export interface NativeViews {
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}
