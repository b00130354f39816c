interface ModelVersion {
  id: string;
  number: string;
  pageLabels: string[];
}

/** What the driver did, as chains of versions. It has no queue and shares no code with the wallet. */
export class DriverModel {
  private chains: ModelVersion[][] = [];

  addDocument(version: ModelVersion) {
    this.chains.push([version]);
  }

  renewDocument(replacesId: string, version: ModelVersion) {
    this.updateChain(replacesId, (chain) => [...chain, version]);
  }

  editDocument(edited: ModelVersion) {
    this.updateChain(edited.id, (chain) =>
      chain.map((version) => (version.id === edited.id ? edited : version)),
    );
  }

  deleteDocument(documentId: string, scope: 'version' | 'all') {
    this.updateChain(documentId, (chain) =>
      scope === 'all' ? [] : chain.filter(({ id }) => id !== documentId),
    );
  }

  listVersions() {
    return this.chains.flatMap((chain) =>
      chain.map((version, index) => ({
        ...version,
        isCurrent: index === chain.length - 1,
        previousId: chain[index - 1]?.id ?? null,
      })),
    );
  }

  private updateChain(documentId: string, update: (chain: ModelVersion[]) => ModelVersion[]) {
    this.chains = this.chains.map((chain) =>
      chain.some(({ id }) => id === documentId) ? update(chain) : chain,
    );
  }
}
