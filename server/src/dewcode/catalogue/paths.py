from pathlib import Path

DATA_DIRECTORY = Path(__file__).resolve().parents[3] / "data"
FACTS_FILE_NAME = "source_facts.json.gz"
FACTS_PATH = DATA_DIRECTORY / FACTS_FILE_NAME
