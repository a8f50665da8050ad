declare module 'moment/locale/cs';
