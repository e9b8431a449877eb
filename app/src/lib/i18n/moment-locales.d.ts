// Each registers itself when imported, and moment ships no types for them.
declare module 'moment/locale/*';
