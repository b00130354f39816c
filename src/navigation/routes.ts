import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { CompanySummary, DocumentType, DriverFilter } from '@vigenta/core';
import type { ImageRequest } from '../api/backend';
import type { Page } from '../uploads/walletTypes';

/** A new password takes effect only when it is sent together with the mailed code. */
export type OtpChallenge =
  | { purpose: 'signIn'; email: string; password?: undefined }
  | { purpose: 'signUp' | 'passwordReset'; email: string; password: string };

export type TabParamList = {
  Home: undefined;
  Documents: undefined;
  Company: undefined;
  Drivers: { filter: DriverFilter } | undefined;
  Profile: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  CreateAccount: { email: string };
  ResetPassword: { email: string };
  VerifyCode: OtpChallenge;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Settings: undefined;

  ProfileSetup: undefined;
  EditProfile: undefined;
  Notifications: undefined;
  ChooseType: undefined;
  /** `isFirstStep` is true when the form is not open yet, so the camera continues to it. */
  Camera: { draftId: string; pageIndex: number; isFirstStep: boolean };
  DocumentForm: { draftId: string };
  DocumentDetail: { documentId: string };
  PageViewer: { type: DocumentType; pages: Page[]; initialIndex: number };
  ConfirmCompany: { inviteCode: string; company: CompanySummary };
  Selfie: { inviteCode: string };

  DriverReview: { driverId: string };
  DriverDetails: { driverId: string };
  DocumentReview: { driverId: string; documentId: string; isFromQueue?: boolean };
  ReviewViewer: { title: string; images: ImageRequest[]; initialIndex: number };
  MandatoryTypes: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;
export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Name
>;
