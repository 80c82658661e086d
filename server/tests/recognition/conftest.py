import pytest

from dewcode.recognition.reader import load_label_reader


@pytest.fixture(scope="session")
def label_reader():
    return load_label_reader()


@pytest.fixture
def read_transcript(label_reader):
    def read_standard_transcript(photo_bytes):
        (transcript,) = label_reader.read_transcripts(photo_bytes, use_extra_passes=False)
        return transcript

    return read_standard_transcript
