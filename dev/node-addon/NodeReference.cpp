#include "NodeReference.hpp"

#include <mutex>
#include <thread>
#include <vector>

namespace pitchloom::node {
namespace {

struct DeletionQueue {
  const std::thread::id jsThreadId = std::this_thread::get_id();
  std::mutex mutex;
  std::vector<std::pair<napi_env, napi_ref>> references;
  bool isAbandoned = false;
};

// Never destroyed, because Nitro's static caches release references during process exit.
DeletionQueue& deletionQueue = *new DeletionQueue;

}  // namespace

NodeReference::NodeReference(Napi::Value value) : env_(value.Env()), isBoxed_(!value.IsObject()) {
  Napi::Object object = isBoxed_ ? Napi::Array::New(env_, 1) : value.As<Napi::Object>();
  if (isBoxed_) object.Set(0u, value);
  NAPI_THROW_IF_FAILED_VOID(env_, napi_create_reference(env_, object, 1, &reference_));
}

NodeReference::~NodeReference() {
  const std::lock_guard lock(deletionQueue.mutex);
  if (deletionQueue.isAbandoned) return;
  deletionQueue.references.emplace_back(env_, reference_);
  if (std::this_thread::get_id() != deletionQueue.jsThreadId) return;
  for (const auto& [env, reference] : deletionQueue.references) {
    napi_delete_reference(env, reference);
  }
  deletionQueue.references.clear();
}

Napi::Value NodeReference::getValue() const {
  napi_value handle = nullptr;
  NAPI_THROW_IF_FAILED(env_, napi_get_reference_value(env_, reference_, &handle), Napi::Value());
  const Napi::Value value(env_, handle);
  return isBoxed_ ? value.As<Napi::Object>().Get(0u) : value;
}

void NodeReference::makeWeak() { napi_reference_unref(env_, reference_, nullptr); }

void NodeReference::abandonReferences() {
  const std::lock_guard lock(deletionQueue.mutex);
  deletionQueue.isAbandoned = true;
}

}  // namespace pitchloom::node
