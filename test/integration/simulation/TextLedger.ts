const TEXT_PATTERN = /text-\d+/g;

export function findTexts(value: unknown) {
  return new Set(JSON.stringify(value).match(TEXT_PATTERN));
}

/** The reference model: the unique block texts that must still exist somewhere. */
export class TextLedger {
  private readonly savedTexts = new Set<string>();
  private readonly releasedTexts = new Set<string>();
  private textCount = 0;

  createText() {
    this.textCount += 1;
    return `text-${this.textCount}`;
  }

  markSaved(text: string) {
    this.savedTexts.add(text);
  }

  /** Exempts `text` from the guarantee, because a user saw and replaced it, or a documented operation erased it. */
  releaseText(text: string) {
    this.releasedTexts.add(text);
  }

  listLostTexts(existingTexts: Set<string>) {
    return [...this.savedTexts].filter(text => !this.releasedTexts.has(text) && !existingTexts.has(text));
  }
}
