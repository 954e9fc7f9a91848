/** A symmetric positive definite matrix that stores each row from its first non-zero column to the diagonal. */
export class SkylineMatrix {
  private readonly firstColumns: Int32Array;
  /** Entry (row, column) is values[rowOffsets[row] + column]. */
  private readonly rowOffsets: Int32Array;
  private readonly values: Float64Array;

  constructor(firstColumns: Int32Array) {
    this.firstColumns = firstColumns;
    this.rowOffsets = new Int32Array(firstColumns.length);
    let entryCount = 0;
    firstColumns.forEach((firstColumn, row) => {
      this.rowOffsets[row] = entryCount - firstColumn;
      entryCount += row - firstColumn + 1;
    });
    this.values = new Float64Array(entryCount);
  }

  resetToDiagonal(value: number): void {
    this.values.fill(0);
    for (let row = 0; row < this.rowOffsets.length; row++) this.values[this.rowOffsets[row] + row] = value;
  }

  /** Adds weight v vᵀ, where v has `components[n]` in row `rows[n]` for n < `count`. Rows may repeat. */
  addOuterProduct(weight: number, rows: Int32Array, components: Float64Array, count: number): void {
    const { rowOffsets, values } = this;
    for (let first = 0; first < count; first++) {
      const row = rows[first];
      const rowOffset = rowOffsets[row];
      const scale = weight * components[first];
      for (let second = 0; second < count; second++) {
        if (rows[second] <= row) values[rowOffset + rows[second]] += scale * components[second];
      }
    }
  }

  /** Replaces the matrix with its Cholesky factor L, whose diagonal is stored as reciprocals. */
  factorize(): void {
    const { firstColumns, rowOffsets, values } = this;
    for (let row = 0; row < firstColumns.length; row++) {
      const rowOffset = rowOffsets[row];
      for (let column = firstColumns[row]; column <= row; column++) {
        const columnOffset = rowOffsets[column];
        let sum = values[rowOffset + column];
        for (let inner = Math.max(firstColumns[row], firstColumns[column]); inner < column; inner++) {
          sum -= values[rowOffset + inner] * values[columnOffset + inner];
        }
        values[rowOffset + column] = column < row ? sum * values[columnOffset + column] : 1 / Math.sqrt(sum);
      }
    }
  }

  /** Solves L Lᵀ x = `vector` in place. */
  solve(vector: Float64Array): void {
    const { firstColumns, rowOffsets, values } = this;
    for (let row = 0; row < vector.length; row++) {
      const rowOffset = rowOffsets[row];
      let sum = vector[row];
      for (let column = firstColumns[row]; column < row; column++) sum -= values[rowOffset + column] * vector[column];
      vector[row] = sum * values[rowOffset + row];
    }
    for (let row = vector.length - 1; row >= 0; row--) {
      const rowOffset = rowOffsets[row];
      const value = (vector[row] *= values[rowOffset + row]);
      for (let column = firstColumns[row]; column < row; column++) vector[column] -= values[rowOffset + column] * value;
    }
  }
}
