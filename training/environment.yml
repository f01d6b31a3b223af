name: pitchloom-training
channels:
  - conda-forge
dependencies:
  - python=3.11
  - pytorch-cpu=2.13
  - numpy=2.4
  - scipy=1.17
  - pysoundfile=0.14
  - soxr-python=1.0
  - ruff=0.16
  - mypy=2.3
