"""Training, evaluation and export of the vocal separation model."""
