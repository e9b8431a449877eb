// The words of a sheet in each of the app's languages.
import type { Language } from '@live-topic-voting/contract';

/** The first name in each language is the template's. An option's column adds its number. */
export const columnNames = {
  date: { en: ['date', 'start date'], es: ['fecha'], ja: ['日付', '年月日', '配信日', '公開日'] },
  time: { en: ['time', 'start time'], es: ['hora'], ja: ['時刻', '時間', '配信時刻', '公開時刻'] },
  question: { en: ['question'], es: ['pregunta'], ja: ['質問', '質問文', '設問'] },
  option: { en: ['option', 'choice', 'answer'], es: ['opción', 'respuesta'], ja: ['選択肢'] },
  category: { en: ['category'], es: ['categoría'], ja: ['カテゴリー', 'カテゴリ'] },
  maxChoices: {
    en: ['max choices', 'max choice', 'maximum choices'],
    es: ['máx. opciones', 'máximo de opciones', 'opciones máximas'],
    ja: ['最大選択数', '選択できる数'],
  },
  hoursOpen: {
    en: ['hours open', 'open hours', 'hours'],
    es: ['horas abierta', 'horas abierto', 'horas de duración'],
    ja: ['受付時間', '受付時間数', '公開時間数'],
  },
} satisfies Record<string, Record<Language, string[]>>;

/** What the app shows for a built-in category's name. A test keeps the two alike. */
export const categoryTranslations: Record<string, { es: string; ja: string }> = {
  'Food & drink': { es: 'Comida y bebida', ja: '食べ物・飲み物' },
  'Everyday life': { es: 'Vida diaria', ja: '日常生活' },
  'School & work': { es: 'Estudios y trabajo', ja: '学校・仕事' },
  Technology: { es: 'Tecnología', ja: 'テクノロジー' },
  Games: { es: 'Juegos', ja: 'ゲーム' },
  Music: { es: 'Música', ja: '音楽' },
  'Film & TV': { es: 'Cine y TV', ja: '映画・テレビ' },
  Sports: { es: 'Deportes', ja: 'スポーツ' },
  Travel: { es: 'Viajes', ja: '旅行' },
  'Animals & nature': { es: 'Animales y naturaleza', ja: '動物・自然' },
  Style: { es: 'Estilo', ja: 'ファッション' },
  Society: { es: 'Sociedad', ja: '社会' },
};
