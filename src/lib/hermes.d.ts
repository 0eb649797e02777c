// Globals that Hermes has and React Native's types leave out.

declare function atob(base64: string): string;
declare function btoa(binary: string): string;

// eslint-disable-next-line no-var -- only a var is a property of globalThis
declare var TextEncoder: new () => { encode(text: string): Uint8Array };
