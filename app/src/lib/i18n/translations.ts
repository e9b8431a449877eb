import type { Language } from '@live-topic-voting/contract';
import enActivity from '../../../assets/locales/en/activity.json';
import enArchive from '../../../assets/locales/en/archive.json';
import enCommon from '../../../assets/locales/en/common.json';
import enCommunity from '../../../assets/locales/en/community.json';
import enDiscussion from '../../../assets/locales/en/discussion.json';
import enHome from '../../../assets/locales/en/home.json';
import enModeration from '../../../assets/locales/en/moderation.json';
import enProfile from '../../../assets/locales/en/profile.json';
import enPulse from '../../../assets/locales/en/pulse.json';
import enSafety from '../../../assets/locales/en/safety.json';
import enSheets from '../../../assets/locales/en/sheets.json';
import enVoting from '../../../assets/locales/en/voting.json';
import esActivity from '../../../assets/locales/es/activity.json';
import esArchive from '../../../assets/locales/es/archive.json';
import esCommon from '../../../assets/locales/es/common.json';
import esCommunity from '../../../assets/locales/es/community.json';
import esDiscussion from '../../../assets/locales/es/discussion.json';
import esHome from '../../../assets/locales/es/home.json';
import esModeration from '../../../assets/locales/es/moderation.json';
import esProfile from '../../../assets/locales/es/profile.json';
import esPulse from '../../../assets/locales/es/pulse.json';
import esSafety from '../../../assets/locales/es/safety.json';
import esSheets from '../../../assets/locales/es/sheets.json';
import esVoting from '../../../assets/locales/es/voting.json';
import jaActivity from '../../../assets/locales/ja/activity.json';
import jaArchive from '../../../assets/locales/ja/archive.json';
import jaCommon from '../../../assets/locales/ja/common.json';
import jaCommunity from '../../../assets/locales/ja/community.json';
import jaDiscussion from '../../../assets/locales/ja/discussion.json';
import jaHome from '../../../assets/locales/ja/home.json';
import jaModeration from '../../../assets/locales/ja/moderation.json';
import jaProfile from '../../../assets/locales/ja/profile.json';
import jaPulse from '../../../assets/locales/ja/pulse.json';
import jaSafety from '../../../assets/locales/ja/safety.json';
import jaSheets from '../../../assets/locales/ja/sheets.json';
import jaVoting from '../../../assets/locales/ja/voting.json';

/** English sentences are the keys, so `en` holds only plural forms. */
export const translations: Record<Language, Record<string, string>> = {
  en: {
    ...enCommon,
    ...enVoting,
    ...enPulse,
    ...enActivity,
    ...enHome,
    ...enArchive,
    ...enDiscussion,
    ...enModeration,
    ...enProfile,
    ...enSafety,
    ...enSheets,
    ...enCommunity,
  },
  es: {
    ...esCommon,
    ...esVoting,
    ...esPulse,
    ...esActivity,
    ...esHome,
    ...esArchive,
    ...esDiscussion,
    ...esModeration,
    ...esProfile,
    ...esSafety,
    ...esSheets,
    ...esCommunity,
  },
  ja: {
    ...jaCommon,
    ...jaVoting,
    ...jaPulse,
    ...jaActivity,
    ...jaHome,
    ...jaArchive,
    ...jaDiscussion,
    ...jaModeration,
    ...jaProfile,
    ...jaSafety,
    ...jaSheets,
    ...jaCommunity,
  },
};
