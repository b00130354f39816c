import type { IsoDate, Language } from '@vigenta/core';
import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from '../store/createAppStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Changes at midnight in the phone's time zone. */
export function useToday(): IsoDate {
  return useAppSelector((state) => state.device.today);
}

export function useLanguage(): Language {
  return useAppSelector(({ settings, device }) =>
    settings.language === 'system' ? device.language : settings.language,
  );
}
