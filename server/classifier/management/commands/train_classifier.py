from pathlib import Path

from django.core.management.base import BaseCommand, CommandParser

from classifier.services import BUCKET_MODEL_PATH, TYPE_MODEL_PATH
from classifier.tokenizer import split_words
from classifier.training.bucket_model import train_bucket_model
from classifier.training.embeddings import build_embeddings
from classifier.training.examples import load_examples
from classifier.training.type_model import train_type_model


class Command(BaseCommand):
    help = "Rebuild classifier/weights from the corpus. Needs the training dependency group."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "spacy_directory", type=Path, help="The en_core_web_lg directory that contains vocab/."
        )

    def handle(self, *args: object, spacy_directory: Path, **options: object) -> None:
        examples = load_examples()
        corpus_words = {word for example in examples for word in split_words(example.title)}
        embeddings = build_embeddings(spacy_directory=spacy_directory, corpus_words=corpus_words)
        train_type_model(examples=examples, embeddings=embeddings).save(TYPE_MODEL_PATH)
        train_bucket_model(examples=examples).save(BUCKET_MODEL_PATH)
        self.stdout.write(f"Trained on {len(examples)} titles and {len(embeddings)} word vectors.")
