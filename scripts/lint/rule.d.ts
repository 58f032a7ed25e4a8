/** The parts of oxlint's syntax tree that our rules read. */
export interface Node {
  type: string;
  parent: Node;
  name?: string | Node;
  value?: string | Node | null;
  importKind?: string;
  operator?: string;
  source?: Node | null;
  expression?: Node;
  consequent?: Node;
  alternate?: Node;
  left?: Node;
  right?: Node;
  key?: Node;
  callee?: Node;
  arguments?: Node[];
  quasis?: { value: { raw: string } }[];
}

export interface Rule {
  create(context: {
    filename: string;
    report(problem: { node: Node; message: string }): void;
  }): Record<string, (node: Node) => void>;
}
