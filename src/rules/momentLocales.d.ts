// moment ships no type declarations for its bundle of locales.
declare module 'moment/min/locales';
