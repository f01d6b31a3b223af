#include "NodeDispatcher.hpp"

namespace pitchloom::node {

NodeDispatcher::NodeDispatcher(Napi::Env env)
    : queue_(Napi::ThreadSafeFunction::New(env, Napi::Function(), "NodeDispatcher", 0, 1)) {
  queue_.Unref(env);
}

void NodeDispatcher::runSync(std::function<void()>&&) {
  throw std::logic_error("NodeDispatcher does not implement runSync");
}

void NodeDispatcher::runAsync(std::function<void()>&& task) {
  const std::lock_guard lock(mutex_);
  if (isClosed_) return;
  queue_.NonBlockingCall([queuedTask = std::move(task)](Napi::Env env, Napi::Function) {
    try {
      queuedTask();
    } catch (const std::exception& error) {
      napi_fatal_exception(env, Napi::Error::New(env, error.what()).Value());
    }
  });
}

void NodeDispatcher::closeQueue() {
  const std::lock_guard lock(mutex_);
  isClosed_ = true;
}

}  // namespace pitchloom::node
